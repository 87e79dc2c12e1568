import Joi from "joi";

import { normalizeDigitCode, normalizeDigits } from "./normalizeInput";

const MAX_NAME_LENGTH = 40;
const MAX_EMAIL_LENGTH = 254;
const ASCII_EMAIL_SCHEMA = Joi.string().email({ tlds: false });

const ExtendedJoi: Joi.Root = Joi.extend({
  type: "number",
  base: Joi.number(),
  prepare: (value: unknown) => ({
    value: typeof value === "string" ? normalizeDigits(value) : value,
  }),
});

/** Accepts a number, or text in the digits of any script. */
export function createIntegerSchema(min: number, max: number): Joi.NumberSchema {
  return ExtendedJoi.number().integer().min(min).max(max).required();
}

/** Accepts digits of any script, and ignores separators. */
export function createDigitCodeSchema(length: number): Joi.StringSchema {
  return Joi.string().custom(normalizeDigitCode).length(length).required();
}

/** Counts code points, as the server does, so that an emoji is not counted as two characters. */
export const NAME_SCHEMA = Joi.string()
  .trim()
  .custom((name: string, helpers) =>
    [...name].length > MAX_NAME_LENGTH
      ? helpers.error("string.max", { limit: MAX_NAME_LENGTH })
      : name,
  )
  .required();

/**
 * Joi converts a non-ASCII domain with `URL`, which has no punycode support in React Native, so
 * the syntax is checked on a copy in which each non-ASCII character is an ASCII letter.
 */
export const EMAIL_SCHEMA = Joi.string()
  .trim()
  .custom((email: string) => email.toLowerCase())
  .max(MAX_EMAIL_LENGTH)
  .custom((email: string, helpers) =>
    ASCII_EMAIL_SCHEMA.validate(email.replace(/[\u00a1-\uffff]/g, "x")).error
      ? helpers.error("string.email")
      : email,
  )
  .required();
