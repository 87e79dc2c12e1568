import { atom } from "jotai";

import { createRecordAtom } from "../../atoms/recordAtom";
import { servicesAtom } from "../../atoms/serviceAtoms";
import { fetchLocalWeather } from "../../core/weather/fetchLocalWeather";
import {
  EMPTY_WEATHER_CACHE,
  isRefreshDue,
  weatherCacheRecord,
} from "../../core/weather/weatherCache";

export const weatherCacheAtom = createRecordAtom(weatherCacheRecord, EMPTY_WEATHER_CACHE);

const isRefreshingAtom = atom(false);

/** Does nothing unless a refresh is due and the app is in the foreground. */
export const refreshWeatherAtom = atom(null, async (get, set) => {
  const { clock, dependencies } = get(servicesAtom);
  const { weatherSource, lifecycle } = dependencies;
  const cache = get(weatherCacheAtom);
  const attemptedAt = clock.getNowMs();
  const isDue = cache !== undefined && isRefreshDue(cache, attemptedAt);
  if (!weatherSource || !isDue || get(isRefreshingAtom) || !lifecycle.isInForeground()) return;

  set(isRefreshingAtom, true);
  try {
    // Stored before the request, so that an attempt interrupted by a restart still counts.
    await set(weatherCacheAtom, { ...cache, attemptedAt });
    const weather = await fetchLocalWeather({ ...dependencies, weatherSource });
    await set(weatherCacheAtom, {
      attemptedAt,
      weather: weather && { ...weather, fetchedAt: attemptedAt },
    });
  } finally {
    set(isRefreshingAtom, false);
  }
});

/** Discards the cached weather when the location is no longer available. It makes no request. */
export const verifyLocationAtom = atom(null, async (get, set) => {
  const coordinates = await get(servicesAtom).dependencies.locationSource.getCoordinates();
  const cache = get(weatherCacheAtom);
  if (!coordinates && cache) await set(weatherCacheAtom, { ...cache, weather: null });
});
