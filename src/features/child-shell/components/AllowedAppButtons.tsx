import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { useServices } from "../../../atoms/serviceAtoms";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { ColoredText } from "../../../components/ColoredText";
import { PressableSurface } from "../../../components/PressableSurface";
import { useShowSnackbar } from "../../../components/SnackbarHost";
import { logError } from "../../../core/async/logError";
import type { AllowedApp } from "../../../core/platform/screenTime";
import { useAllowedApps } from "../hooks/useAllowedApps";
import { useWordingContext } from "../hooks/useWordingContext";

type Props = { isNight?: boolean };

const AppButton = styled(PressableSurface)<{ $background: string }>`
  min-width: ${({ theme }) => theme.touchTarget.child}px;
  min-height: ${({ theme }) => theme.touchTarget.child}px;
  max-width: 136px;
  padding: 8px 8px 4px;
  align-items: center;
  border-radius: ${({ theme }) => theme.shape.card}px;
  background-color: ${({ $background }) => $background};
`;

const AppIcon = styled.Image`
  width: 42px;
  height: 42px;
`;

const Hint = styled.View<{ $background: string; $maxWidth: number }>`
  max-width: ${({ $maxWidth }) => $maxWidth}px;
  min-height: 48px;
  justify-content: center;
  padding: 8px 16px;
  border-radius: ${({ theme }) => theme.shape.card}px;
  background-color: ${({ $background }) => $background};
`;

/** iPadOS neither names nor opens the chosen apps, so it gets a hint instead of buttons. */
export function AllowedAppButtons({ isNight = false }: Props) {
  const { t } = useTranslation("child");
  const { colors, tones } = useTheme();
  const { width, fontScale } = useChildLayout();
  const { screenTime } = useServices().dependencies;
  const showSnackbar = useShowSnackbar();
  const { count, apps } = useAllowedApps();
  const context = useWordingContext();
  const textColor = isNight ? tones.bedtime.onContainer : colors.onSurface;
  const background = isNight ? tones.bedtime.container : colors.surface;

  async function openApp({ id, name }: AllowedApp) {
    if (!(await screenTime.openAllowedApp(id))) {
      showSnackbar(t("openAppFailed", { name, context }));
    }
  }

  if (count > 0 && apps.length === 0) {
    return (
      <Hint $background={background} $maxWidth={Math.min(232 * fontScale, width * 0.9)}>
        <ColoredText variant="labelMedium" $color={textColor}>
          {t("allowedAppsHint")}
        </ColoredText>
      </Hint>
    );
  }
  return apps.map((app) => (
    <AppButton
      key={app.id}
      aria-label={t("openApp", { name: app.name })}
      onPress={() => openApp(app).catch(logError)}
      $background={background}
    >
      <AppIcon source={{ uri: app.iconUri }} aria-hidden />
      <ColoredText variant="labelMedium" numberOfLines={1} $color={textColor}>
        {app.name}
      </ColoredText>
    </AppButton>
  ));
}
