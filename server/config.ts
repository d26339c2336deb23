import { z } from "zod";

function createUrlSchema(protocol: RegExp, example: string) {
  return z.url({
    protocol,
    error: ({ input }) =>
      `${input === undefined ? "is missing" : "is invalid"} (example: ${example})`,
  });
}

const configSchema = z.object({
  DATABASE_URL: z
    .string("is missing (example: postgres://user:password@localhost/tanren)")
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
  SMTP_URL: createUrlSchema(/^smtps?$/, "smtps://user:password@smtp.example.com"),
  MAIL_FROM: z
    .string("is missing (example: Tanren <no-reply@example.com>)")
    .includes("@", "must contain an e-mail address"),
  PUBLIC_URL: createUrlSchema(/^https?$/, "https://api.example.com").overwrite((url) =>
    url.replace(/\/+$/, ""),
  ),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default("0.0.0.0"),
  APP_LINK_BASE: z
    .string()
    .regex(/^[a-z][a-z0-9+.-]*:\/\/(.*\/)?$/, "must be a URL that ends with a slash")
    .default("tanren://"),
  TRUST_PROXY: z.string().optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  RATE_LIMIT_FACTOR: z.coerce.number().int().min(1).default(1),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
});

export type Config = z.infer<typeof configSchema>;

/** Throws an error that names each missing or invalid setting. An empty value counts as missing. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.entries(environment).filter(([, value]) => value !== "");
  const result = configSchema.safeParse(Object.fromEntries(settings));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
  throw new Error(["Invalid server settings:", ...lines].join("\n"));
}
