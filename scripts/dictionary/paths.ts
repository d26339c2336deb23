import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const CONTENT_DIRECTORY = path.join(ROOT_DIRECTORY, "assets/content");
export const TABLE_DIRECTORY = path.join(CONTENT_DIRECTORY, "dictionary");
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "assets/dictionary");
export const DATABASE_PATH = path.join(OUTPUT_DIRECTORY, "dictionary.db");
export const MANIFEST_PATH = path.join(OUTPUT_DIRECTORY, "manifest.json");
