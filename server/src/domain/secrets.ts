import { createHash, randomBytes, scrypt, timingSafeEqual } from "node:crypto";

// OWASP's minimum for scrypt. It takes 128 MiB, which is above Node's default `maxmem`.
const SCRYPT_OPTIONS = { N: 2 ** 17, r: 8, p: 1, maxmem: 256 * 1024 * 1024 };
const KEY_LENGTH = 32;
const HASH_PREFIX = "scrypt-17-8-1";

function deriveKey(password: string, salt: string): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    scrypt(password.normalize("NFKC"), salt, KEY_LENGTH, SCRYPT_OPTIONS, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });
}

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString("base64url");
  return [HASH_PREFIX, salt, (await deriveKey(password, salt)).toString("base64url")].join("$");
}

/** Takes the same time without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(password: string, passwordHash: string | null | undefined): Promise<boolean> {
  const [, salt = "", expectedKey] = passwordHash?.split("$") ?? [];
  const key = await deriveKey(password, salt);
  return expectedKey !== undefined && timingSafeEqual(key, Buffer.from(expectedKey, "base64url"));
}

export function generateToken(): string {
  return randomBytes(32).toString("base64url");
}

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url");
}
