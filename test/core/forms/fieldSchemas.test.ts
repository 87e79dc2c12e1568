import {
  createDigitCodeSchema,
  createIntegerSchema,
  EMAIL_SCHEMA,
  NAME_SCHEMA,
} from "../../../src/core/forms/fieldSchemas";

it.each([
  [" Parent@Example.COM ", "parent@example.com"],
  ["eltern@bücher.example", "eltern@bücher.example"],
])("accepts the e-mail address %j", (input, expected) => {
  expect(EMAIL_SCHEMA.validate(input)).toEqual({ value: expected });
});

it.each(["parent", "parent@example", "a b@example.com"])("rejects the address %j", (input) => {
  expect(EMAIL_SCHEMA.validate(input).error?.details[0]?.type).toBe("string.email");
});

it("accepts a name of 40 emoji", () => {
  expect(NAME_SCHEMA.validate("🐢".repeat(40)).error).toBeUndefined();
});

it("rejects a name of 41 characters", () => {
  expect(NAME_SCHEMA.validate("a".repeat(41)).error?.details[0]?.type).toBe("string.max");
});

it("parses an integer in Arabic-Indic digits", () => {
  expect(createIntegerSchema(10, 120).validate(" ٣٠ ")).toEqual({ value: 30 });
});

it("accepts a code with a space", () => {
  expect(createDigitCodeSchema(6).validate("123 ４56")).toEqual({ value: "123456" });
});
