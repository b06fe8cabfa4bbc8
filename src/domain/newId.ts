import { customAlphabet } from 'nanoid/non-secure';

// Lower case only: ids name folders, and some file systems ignore case.
const randomPart = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 12);

/** Starts with the time, so that new rows land together at the end of their index. */
export function newId(): string {
  return Date.now().toString(36) + randomPart();
}
