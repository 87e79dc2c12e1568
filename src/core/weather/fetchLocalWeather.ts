import type { Clock } from "../platform/types";
import type { LocationSource, Weather, WeatherSource } from "./types";

export const WEATHER_TIMEOUT_MS = 20_000;

type Sources = { clock: Clock; locationSource: LocationSource; weatherSource: WeatherSource };

/** One decimal place is about 11 km, which identifies a town but not a home. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}

async function locateAndFetch({ locationSource, weatherSource }: Sources): Promise<Weather | null> {
  const coordinates = await locationSource.getCoordinates();
  return (
    coordinates &&
    weatherSource.fetchWeather({
      latitude: roundCoordinate(coordinates.latitude),
      longitude: roundCoordinate(coordinates.longitude),
    })
  );
}

/** Resolves to null without location permission, on any failure and after WEATHER_TIMEOUT_MS. */
export function fetchLocalWeather(sources: Sources): Promise<Weather | null> {
  return new Promise((resolve) => {
    const cancelTimeout = sources.clock.scheduleTimeout(() => resolve(null), WEATHER_TIMEOUT_MS);
    locateAndFetch(sources)
      .then(resolve, () => resolve(null))
      .finally(cancelTimeout);
  });
}
