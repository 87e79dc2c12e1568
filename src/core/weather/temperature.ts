import type { TemperatureUnit } from "./types";

/** Converts `tempC` to whole degrees in `unit`. */
export function convertTemperature(tempC: number, unit: TemperatureUnit): number {
  return Math.round(unit === "fahrenheit" ? tempC * 1.8 + 32 : tempC);
}
