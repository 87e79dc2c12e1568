import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import Joi from "joi";

import type { RecordDefinition } from "../storage/RecordStorage";
import { type Weather, WEATHER_CONDITIONS } from "./types";

const REFRESH_INTERVAL_MS = 30 * millisecondsInMinute;
const MAX_WEATHER_AGE_MS = 3 * millisecondsInHour;

export type WeatherCache = {
  /** The start of the last refresh, whether or not it succeeded. */
  attemptedAt: number;
  /** Null when the last finished refresh failed. */
  weather: (Weather & { fetchedAt: number }) | null;
};

export const EMPTY_WEATHER_CACHE: WeatherCache = { attemptedAt: 0, weather: null };

export const weatherCacheRecord: RecordDefinition<WeatherCache> = {
  key: "weatherCache",
  version: 1,
  schema: Joi.object({
    attemptedAt: Joi.number(),
    weather: Joi.object({
      tempC: Joi.number(),
      condition: Joi.valid(...WEATHER_CONDITIONS),
      fetchedAt: Joi.number(),
    }).allow(null),
  }).prefs({ presence: "required" }),
};

/** The age is absolute, because a clock correction can leave `timestampMs` in the future. */
function getAgeMs(timestampMs: number, nowMs: number): number {
  return Math.abs(nowMs - timestampMs);
}

export function isRefreshDue({ attemptedAt }: WeatherCache, nowMs: number): boolean {
  return getAgeMs(attemptedAt, nowMs) >= REFRESH_INTERVAL_MS;
}

export function getFreshWeather({ weather }: WeatherCache, nowMs: number): Weather | null {
  return weather && getAgeMs(weather.fetchedAt, nowMs) <= MAX_WEATHER_AGE_MS ? weather : null;
}
