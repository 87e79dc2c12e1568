import type { Coordinates, Weather, WeatherSource } from "../../src/core/weather/types";

export type WeatherOutcome = "success" | "failure" | "timeout";

export class FakeWeatherSource implements WeatherSource {
  outcome: WeatherOutcome = "success";
  weather: Weather = { tempC: 18, condition: "cloudy" };
  readonly requestedCoordinates: Coordinates[] = [];

  fetchWeather(coordinates: Coordinates): Promise<Weather> {
    this.requestedCoordinates.push(coordinates);
    switch (this.outcome) {
      case "success":
        return Promise.resolve(this.weather);
      case "failure":
        return Promise.reject(new Error('FakeWeatherSource.outcome is "failure"'));
      case "timeout":
        return new Promise(() => {});
    }
  }
}
