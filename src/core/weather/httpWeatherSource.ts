import Joi from "joi";

import type { HttpTransport } from "../platform/types";
import { WEATHER_CONDITIONS, type WeatherCondition, type WeatherSource } from "./types";

const WMO_CODES: Record<WeatherCondition, number[]> = {
  clear: [0, 1],
  cloudy: [2, 3],
  fog: [45, 48],
  rain: [51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  storm: [95, 96, 99],
};

type Forecast = { current: { temperature_2m: number; weather_code: number } };

const forecastSchema = Joi.object<Forecast>({
  current: Joi.object({
    temperature_2m: Joi.number().min(-90).max(60),
    weather_code: Joi.number(),
  }),
}).prefs({ allowUnknown: true, convert: false, presence: "required" });

function getCondition(wmoCode: number): WeatherCondition {
  const condition = WEATHER_CONDITIONS.find((name) => WMO_CODES[name].includes(wmoCode));
  if (!condition) {
    throw new Error(`weather_code must be a supported WMO code, got ${wmoCode}`);
  }
  return condition;
}

/** Reads the current weather from a server that implements the Open-Meteo forecast API. */
export function createHttpWeatherSource(baseUrl: string, transport: HttpTransport): WeatherSource {
  const endpoint = `${baseUrl.replace(/\/+$/, "")}/v1/forecast`;
  return {
    async fetchWeather({ latitude, longitude }) {
      const query = `latitude=${latitude}&longitude=${longitude}&current=temperature_2m,weather_code`;
      const response = await transport(new Request(`${endpoint}?${query}`));
      if (!response.ok) {
        throw new Error(`Weather request failed with HTTP status ${response.status}`);
      }
      const { current } = Joi.attempt(await response.json(), forecastSchema);
      return { tempC: current.temperature_2m, condition: getCondition(current.weather_code) };
    },
  };
}
