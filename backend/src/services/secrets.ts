import { hash, randomBytes } from "node:crypto";

export const newSecret = (): string => randomBytes(32).toString("base64url");

/** Keys and tokens hold 128 random bits or more, so a fast hash is enough to store them by. */
export const fingerprint = (secret: string): string => hash("sha256", secret);
