import * as z from 'zod/mini';

const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

/** Returns the length of `text` in Unicode code points, the unit of every text limit. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** zod measures a string in code points, as `countCodePoints` does. */
export function createTextSchema(minLength: 0 | 1, maxLength: number): z.ZodMiniString<string> {
  return z.string().check(z.minLength(minLength), z.maxLength(maxLength));
}

export const idSchema = z.string().check(z.minLength(1));

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.number();

export const nonNegativeIntegerSchema = z.int().check(z.gte(0));

/** A calendar date without a time zone, as `YYYY-MM-DD`. */
export const localDateSchema = z.string().check(z.regex(/^\d{4}-\d{2}-\d{2}$/));

export const hexColorSchema = z.string().check(z.regex(/^#[0-9A-F]{6}$/));
