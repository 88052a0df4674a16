/**
 * A browser keeps its account key in two cookies that the server sets, and both are needed. Scripts
 * cannot touch the encrypted key. They can delete its pad, which forgets the key with no network.
 */
export const KEY_COOKIES = {
  path: "/api/v1/auth/key-cookie",
  encryptedKey: "garbage-key",
  pad: "garbage-key-pad",
} as const;
