import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { readLibraryCredits } from "./library-credits";

const OUTPUT_PATH = join(__dirname, "../assets/credits/libraries.json");

writeFileSync(OUTPUT_PATH, `${JSON.stringify(readLibraryCredits(), null, 2)}\n`);
