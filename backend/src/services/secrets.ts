import { hash, randomBytes } from "node:crypto";

export const newSecret = (): string => randomBytes(32).toString("base64url");

/** Keys and tokens hold 128 random bits or more, so a fast hash is safe for storing them. */
export const fingerprint = (secret: string): string => hash("sha256", secret);
