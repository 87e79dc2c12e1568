import Joi from "joi";

import { createRecordAtom } from "./recordAtom";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const themePreferenceAtom = createRecordAtom<ThemePreference>(
  { key: "themePreference", version: 1, schema: Joi.valid(...THEME_PREFERENCES) },
  "system",
);
