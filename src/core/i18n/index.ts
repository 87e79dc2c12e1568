import { createInstance } from "i18next";

import activity from "./locales/en/activity.json";
import child from "./locales/en/child.json";
import common from "./locales/en/common.json";
import dashboard from "./locales/en/dashboard.json";
import errors from "./locales/en/errors.json";
import family from "./locales/en/family.json";
import membership from "./locales/en/membership.json";
import pairing from "./locales/en/pairing.json";
import pin from "./locales/en/pin.json";
import protection from "./locales/en/protection.json";
import remote from "./locales/en/remote.json";
import schedule from "./locales/en/schedule.json";
import settings from "./locales/en/settings.json";
import setup from "./locales/en/setup.json";
import warnings from "./locales/en/warnings.json";
import weather from "./locales/en/weather.json";
import week from "./locales/en/week.json";

const englishResources = {
  activity,
  child,
  common,
  dashboard,
  errors,
  family,
  membership,
  pairing,
  pin,
  protection,
  remote,
  schedule,
  settings,
  setup,
  warnings,
  weather,
  week,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof englishResources;
  }
}

export const i18n = createInstance();

i18n.init({
  lng: "en",
  resources: { en: englishResources },
  defaultNS: "common",
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as "Tom & Jo".
  interpolation: { escapeValue: false },
});
