import { millisecondsInMinute } from "date-fns/constants";
import { useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";

import { useServices } from "../../../atoms/serviceAtoms";
import { useNow } from "../../../atoms/useNow";
import { logError } from "../../../core/async/logError";
import type { Weather } from "../../../core/weather/types";
import { getFreshWeather } from "../../../core/weather/weatherCache";
import { refreshWeatherAtom, weatherCacheAtom } from "../weatherAtoms";

/** Returns the cached weather, or null when there is none to show, and keeps it up to date. */
export function useWeather(): Weather | null {
  const { weatherSource } = useServices().dependencies;
  const cache = useAtomValue(weatherCacheAtom);
  const refreshWeather = useSetAtom(refreshWeatherAtom);
  const nowMs = useNow(millisecondsInMinute);

  useEffect(() => {
    refreshWeather().catch(logError);
  }, [refreshWeather, cache, nowMs]);

  return weatherSource && cache ? getFreshWeather(cache, nowMs) : null;
}
