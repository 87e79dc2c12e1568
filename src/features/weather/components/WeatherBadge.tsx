import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import styled, { useTheme } from "styled-components/native";

import { useServices } from "../../../atoms/serviceAtoms";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { FadeIn } from "../../../components/FadeIn";
import { Icon, type IconName } from "../../../components/Icon";
import type { ToneName } from "../../../components/toneTypes";
import { convertTemperature } from "../../../core/weather/temperature";
import type { WeatherCondition } from "../../../core/weather/types";
import { useWeather } from "../hooks/useWeather";

const CONDITION_ICONS: Record<WeatherCondition, { name: IconName; tone: ToneName }> = {
  clear: { name: "weather-sunny", tone: "warning" },
  cloudy: { name: "weather-partly-cloudy", tone: "warning" },
  fog: { name: "weather-fog", tone: "play" },
  rain: { name: "weather-pouring", tone: "play" },
  snow: { name: "weather-snowy-heavy", tone: "play" },
  storm: { name: "weather-lightning-rainy", tone: "play" },
};

const Pill = styled(FadeIn)<{ $isCompact: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.sm}px;
  padding: ${({ $isCompact }) => ($isCompact ? "10px 14px" : "12px 20px")};
  border-radius: ${({ theme }) => theme.shape.pill}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** Renders nothing while there is no recent weather. */
export const WeatherBadge = memo(function WeatherBadge() {
  const { t } = useTranslation("weather");
  const { tones } = useTheme();
  const { isCompact } = useChildLayout();
  const { temperatureUnit } = useServices().dependencies;
  const weather = useWeather();
  if (!weather) return null;

  const degrees = convertTemperature(weather.tempC, temperatureUnit);
  const icon = CONDITION_ICONS[weather.condition];
  const label = t("badgeLabel", {
    condition: t(`conditions.${weather.condition}`),
    degrees,
    unit: t(`units.${temperatureUnit}`),
  });
  return (
    <Pill accessible role="img" aria-label={label} $isCompact={isCompact}>
      <Icon name={icon.name} size={isCompact ? 26 : 32} color={tones[icon.tone].color} />
      <Text variant={isCompact ? "titleMedium" : "headlineSmall"}>
        {t("temperature", { degrees })}
      </Text>
    </Pill>
  );
});
