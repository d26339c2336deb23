import { hash, randomBytes, scrypt, timingSafeEqual } from "node:crypto";

type ScryptCost = { N: number; r: number; p: number };

/** The 16 MiB configuration among OWASP's equivalent scrypt settings. */
const SCRYPT_COST: ScryptCost = { N: 2 ** 14, r: 8, p: 5 };
const KEY_BYTES = 32;

/** 256 random bits, for a token or a magic code. */
export function createSecret(): string {
  return randomBytes(32).toString("base64url");
}

export function computeHash(text: string): string {
  return hash("sha256", text, "base64url");
}

/** Returns `scrypt$N$r$p$salt$key`, so that the cost can change without a migration. */
export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString("base64url");
  const key = await deriveKey(password, salt, SCRYPT_COST);
  const { N, r, p } = SCRYPT_COST;
  return ["scrypt", N, r, p, salt, key.toString("base64url")].join("$");
}

/** Takes as long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(password: string, passwordHash: string | null | undefined) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  const [, N, r, p, salt = "", key = ""] = passwordHash.split("$");
  const derivedKey = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derivedKey, Buffer.from(key, "base64url"));
}

function deriveKey(password: string, salt: string, cost: ScryptCost): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(password, salt, KEY_BYTES, cost, (error, key) => (error ? reject(error) : resolve(key)));
  });
}
