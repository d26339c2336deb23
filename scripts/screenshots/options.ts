import { parseArgs } from "node:util";
import { z } from "zod";

const LANGUAGES = ["en", "ja"] as const;
const COLOR_SCHEMES = ["light", "dark"] as const;
const HEIGHTS_BY_WIDTH = { "320": 640, "390": 844, "430": 932 };

const optionsSchema = z.object({
  language: z.array(z.enum(LANGUAGES)).default([...LANGUAGES]),
  theme: z.array(z.enum(COLOR_SCHEMES)).default([...COLOR_SCHEMES]),
  width: z.array(z.enum(["320", "390", "430"])).default(["390"]),
  "large-text": z.boolean().default(false),
  single: z.boolean().default(false),
  "pixel-ratio": z.coerce.number().min(1).max(4).default(2),
});

export type Variant = ReturnType<typeof parseOptions>["variants"][number];

/** Returns the scene filters and every combination of the chosen widths, languages and themes. */
export function parseOptions(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      language: { type: "string", multiple: true },
      theme: { type: "string", multiple: true },
      width: { type: "string", multiple: true },
      "large-text": { type: "boolean" },
      single: { type: "boolean" },
      "pixel-ratio": { type: "string" },
    },
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(z.prettifyError(error));

  const variants = options.width.flatMap((width) =>
    options.language.flatMap((language) =>
      options.theme.map((colorScheme) => ({
        name: `${language}-${colorScheme}-${width}${options["large-text"] ? "-large-text" : ""}`,
        language,
        colorScheme,
        width: Number(width),
        height: HEIGHTS_BY_WIDTH[width],
        fontScale: options["large-text"] ? 2 : undefined,
        pixelRatio: options["pixel-ratio"],
      })),
    ),
  );
  return { filters: positionals, variants: options.single ? variants.slice(0, 1) : variants };
}
