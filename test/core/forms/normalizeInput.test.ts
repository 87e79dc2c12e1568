import {
  normalizeAlphanumericCode,
  normalizeDigitCode,
  normalizeDigits,
} from "../../../src/core/forms/normalizeInput";

it.each([
  ["Arabic-Indic", "٠٤٩"],
  ["Persian", "۰۴۹"],
  ["Devanagari", "०४९"],
  ["Thai", "๐๔๙"],
  ["full-width", "０４９"],
  ["mathematical monospace", "𝟶𝟺𝟿"],
])("converts %s digits to ASCII", (_script, text) => {
  expect(normalizeDigits(`${text} min`)).toBe("049 min");
});

it("removes separators from a pasted digit code", () => {
  expect(normalizeDigitCode(" ١٢٣-456\n")).toBe("123456");
});

it("converts a lower-case, full-width code to upper-case ASCII", () => {
  expect(normalizeAlphanumericCode("ａb٣ - x7k")).toBe("AB3X7K");
});
