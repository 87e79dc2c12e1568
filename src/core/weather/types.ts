export const WEATHER_CONDITIONS = ["clear", "cloudy", "fog", "rain", "snow", "storm"] as const;
export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

export type TemperatureUnit = "celsius" | "fahrenheit";

export type Coordinates = { latitude: number; longitude: number };

export type Weather = { tempC: number; condition: WeatherCondition };

export interface WeatherSource {
  /** Rejects on a network failure, a timeout or a malformed response. */
  fetchWeather(coordinates: Coordinates): Promise<Weather>;
}

export interface LocationSource {
  /** Shows the system prompt for coarse location. Resolves to true when permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Never prompts. Resolves to null when permission is missing or no position is available. */
  getCoordinates(): Promise<Coordinates | null>;
}
