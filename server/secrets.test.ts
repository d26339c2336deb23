import { computeHash, verifyPassword } from "./secrets";

// Databases hold hashes that release 1.0.0 computed, so these values never change.

test("accepts a password against a stored hash", async () => {
  const storedHash =
    "scrypt$16384$8$5$te90yRrtECoSph9Y1vbNZQ$Ar0driE_kWu_JgJfFlsN9tl9daJzSwH0SPC1G2sunrM";

  expect(await verifyPassword("correct horse", storedHash)).toBe(true);
});

test("computes the stored hash of a token", () => {
  expect(computeHash("token")).toBe("PEaenWxYddN6Q_NT1PiOYfz4EsZu7jRXRlpAsNpBU-A");
});
