import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { useNow } from "../../../atoms/useNow";
import { logError } from "../../../core/async/logError";
import type { Weather } from "../../../core/weather/types";
import { getFreshWeather } from "../../../core/weather/weatherCache";
import { refreshWeatherAtom, verifyLocationAtom, weatherCacheAtom } from "../weatherAtoms";

/** Returns the cached weather, or null when there is none to show, and keeps it up to date. */
export function useWeather(): Weather | null {
  const { weatherSource, lifecycle } = useServices().dependencies;
  const cache = useAtomValue(weatherCacheAtom);
  const refreshWeather = useSetAtom(refreshWeatherAtom);
  const verifyLocation = useSetAtom(verifyLocationAtom);
  const nowMs = useNow(millisecondsInMinute);
  const weather = weatherSource && cache ? getFreshWeather(cache, nowMs) : null;
  const hasWeather = weather !== null;

  useEffect(() => {
    refreshWeather().catch(logError);
  }, [refreshWeather, cache, nowMs]);

  // Permission is revoked in the system's settings, so it is checked on each return to the app.
  useEffect(() => {
    function verifyInForeground(isInForeground: boolean): void {
      if (hasWeather && isInForeground) verifyLocation().catch(logError);
    }

    verifyInForeground(lifecycle.isInForeground());
    return lifecycle.onChange(verifyInForeground);
  }, [verifyLocation, hasWeather, lifecycle]);

  return weather;
}
