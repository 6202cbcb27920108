import * as z from 'zod';

// No 0, O, 1 or I, which are mistaken for each other when a key is read out or written down.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const KEY_LENGTH = 6;

/** `randomBelow(n)` gives a whole number from 0 to n - 1. */
export const newCardKey = (randomBelow: (limit: number) => number) =>
  Array.from({ length: KEY_LENGTH }, () => ALPHABET.charAt(randomBelow(ALPHABET.length))).join('');

export const cardKey = z
  .string()
  .overwrite((typed) => typed.replace(/\s/g, '').toUpperCase())
  .regex(
    new RegExp(`^[${ALPHABET}]{${KEY_LENGTH}}$`),
    `A key is ${KEY_LENGTH} letters and numbers, and never has 0, O, 1 or I`,
  );
