import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";

import { useSession } from "../../../atoms/tabletAtoms";
import { useChildLayout } from "../../../components/child/useChildLayout";
import { ColoredText } from "../../../components/ColoredText";
import { activeWarningAtom } from "../../../core/tablet/ChildPrompts";
import {
  ParentButton,
  SessionDisc,
  StatusDisc,
  TopBarButton,
  useWordingContext,
} from "../../child-shell";
import { WeatherBadge } from "../../weather";
import { HomePanel } from "../components/HomePanel";
import { HomePictures } from "../components/HomePictures";
import { HomeView } from "../components/HomeView";
import { useHomeMessage } from "../hooks/useHomeMessage";
import { getNextLockKind } from "../logic/nextLockKind";

type Props = { onStartPractice: () => void };

const PRACTICE_LABEL_MIN_WIDTH = 480;

export function ChildHomeScreen({ onStartPractice }: Props) {
  const { t } = useTranslation("child");
  const { colors } = useTheme();
  const { width, fontScale, isCompact } = useChildLayout();
  const session = useSession();
  const message = useHomeMessage();
  const context = useWordingContext();
  const isWarning = session.state !== "playing";
  const isBannerVisible = Boolean(useAtomValue(activeWarningAtom));

  function renderDisc(size: number) {
    return session.areBreaksPaused && !isWarning ? (
      <StatusDisc
        size={size}
        tone="play"
        icon="weather-sunny"
        label={t("home.breaksPausedStatus")}
      />
    ) : (
      <SessionDisc size={size} tone={isWarning ? "warning" : "play"} />
    );
  }

  return (
    <HomeView
      nextLockKind={getNextLockKind(session)}
      isWarning={isWarning}
      message={message}
      renderDisc={renderDisc}
      topBarStart={<WeatherBadge />}
      topBarEnd={
        <>
          {!isWarning && !isBannerVisible && (
            <TopBarButton
              icon="human-male-child"
              label={t("practice.start")}
              isIconOnly={width / fontScale < PRACTICE_LABEL_MIN_WIDTH}
              onPress={onStartPractice}
            />
          )}
          <ParentButton />
        </>
      }
      secondaryRow={<HomePictures />}
      panel={<HomePanel />}
      footnote={
        <ColoredText
          variant={isCompact ? "labelSmall" : "titleSmall"}
          $color={colors.onSurface}
          $isCentered
        >
          {t("home.privacy", { context })}
        </ColoredText>
      }
    />
  );
}
