import type { Config } from "./config";
import type { Database } from "./database";
import type { Mailer } from "./mailer";

export type Dependencies = { config: Config; database: Database; mailer: Mailer };
