import { Hex, PBKDF2, SHA256Algo, WordArray } from "crypto-es";

export const PIN_LENGTH = 4;

// PBKDF2 blocks the JavaScript thread. The lockout, not the cost of a hash, protects four digits.
const ITERATION_COUNT = 1000;
const KEY_WORD_COUNT = 8;
const SALT_BYTE_COUNT = 16;

export type HashedPin = { pinHash: string; pinSalt: string };

export function hashPin(pin: string): HashedPin {
  const pinSalt = WordArray.random(SALT_BYTE_COUNT).toString(Hex);
  return { pinHash: deriveHash(pin, pinSalt), pinSalt };
}

export function doesPinMatch(pin: string, { pinHash, pinSalt }: HashedPin): boolean {
  return deriveHash(pin, pinSalt) === pinHash;
}

function deriveHash(pin: string, pinSalt: string): string {
  return PBKDF2(pin, Hex.parse(pinSalt), {
    keySize: KEY_WORD_COUNT,
    iterations: ITERATION_COUNT,
    hasher: SHA256Algo,
  }).toString(Hex);
}
