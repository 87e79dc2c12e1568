import { useAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { MutedText } from "../../../components/ColoredText";
import { useAnnouncement } from "../../../components/hooks/useAnnouncement";
import { IconBadge } from "../../../components/IconBadge";
import { Notice } from "../../../components/Notice";
import { logError } from "../../../core/async/logError";
import { EMPTY_WEATHER_CACHE } from "../../../core/weather/weatherCache";
import { weatherCacheAtom } from "../weatherAtoms";

type RequestStatus = "idle" | "pending" | "granted" | "denied";

/** Asks for coarse location on the child's tablet. Renders nothing without a weather source. */
export function WeatherPermissionCard() {
  const { t } = useTranslation("weather");
  const { dependencies, parentGate } = useServices();
  const [cache, saveCache] = useAtom(weatherCacheAtom);
  const [status, setStatus] = useState<RequestStatus>("idle");
  const resultMessage =
    status === "granted" || status === "denied" ? t(`permission.${status}`) : undefined;
  useAnnouncement(resultMessage);
  if (!dependencies.weatherSource) return null;

  async function requestPermission() {
    setStatus("pending");
    const isGranted = await parentGate
      .runSystemPrompt(() => dependencies.locationSource.requestPermission())
      .catch(logError);
    setStatus(isGranted ? "granted" : "denied");
    // Attempts made without permission must not delay the first refresh by 30 minutes.
    if (isGranted) await saveCache(EMPTY_WEATHER_CACHE);
  }

  const isAllowed = status === "granted" || Boolean(cache?.weather);
  return (
    <Card
      title={t("permission.title")}
      action={<IconBadge icon="weather-partly-cloudy" tone="warning" />}
    >
      <MutedText variant="bodyMedium">{t("permission.explanation")}</MutedText>
      {status === "denied" && <Notice message={t("permission.denied")} />}
      {isAllowed ? (
        <Notice tone="break" message={t("permission.granted")} />
      ) : (
        <Button
          variant="secondary"
          icon="map-marker-outline"
          label={t("permission.allow")}
          isLoading={status === "pending"}
          onPress={() => requestPermission().catch(logError)}
        />
      )}
      <MutedText variant="bodySmall">{t("permission.attribution")}</MutedText>
    </Card>
  );
}
