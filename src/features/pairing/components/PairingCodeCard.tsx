import { useTranslation } from "react-i18next";
import { ActivityIndicator, useWindowDimensions } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { Card } from "../../../components/Card";
import { ColoredText } from "../../../components/ColoredText";
import { formatMinutesAndSeconds } from "../../../components/formatMinutesAndSeconds";
import { Notice } from "../../../components/Notice";
import { Row } from "../../../components/Stack";
import { useParentGateHold } from "../hooks/useParentGateHold";

type Props = { code: string; remainingMs: number; isServerUnreachable: boolean };

const LARGE_CODE_MIN_WINDOW_WIDTH = 600;

const CenteredRow = styled(Row)`
  justify-content: center;
`;

const CharacterTile = styled.View`
  flex: 1;
  max-width: 80px;
  aspect-ratio: 0.76;
  align-items: center;
  justify-content: center;
  border-radius: ${({ theme }) => theme.shape.small}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

const RemainingTime = styled(ColoredText)`
  font-variant: tabular-nums;
`;

export function PairingCodeCard({ code, remainingMs, isServerUnreachable }: Props) {
  const { t } = useTranslation("pairing");
  const { colors } = useTheme();
  const isWide = useWindowDimensions().width >= LARGE_CODE_MIN_WINDOW_WIDTH;
  const characters = [...code];
  useParentGateHold();

  return (
    <>
      <Card tone="play">
        <CenteredRow
          accessible
          role="img"
          aria-label={t("code.label", { characters: characters.join(" ") })}
          $gap="sm"
        >
          {characters.map((character, index) => (
            <CharacterTile key={index}>
              <ColoredText
                variant={isWide ? "displayLarge" : "headlineMedium"}
                allowFontScaling={false}
                $color={colors.onSurface}
              >
                {character}
              </ColoredText>
            </CharacterTile>
          ))}
        </CenteredRow>
        <CenteredRow $gap="sm" $isWrapping>
          <ActivityIndicator color={colors.onPrimaryContainer} aria-hidden />
          <ColoredText variant="titleSmall" $color={colors.onPrimaryContainer}>
            {t("code.waiting")}
          </ColoredText>
        </CenteredRow>
        <RemainingTime
          role="timer"
          variant="bodyMedium"
          $color={colors.onPrimaryContainer}
          $isCentered
        >
          {t("code.expiresIn", { time: formatMinutesAndSeconds(remainingMs) })}
        </RemainingTime>
      </Card>
      {isServerUnreachable && (
        <Notice tone="warning" icon="cloud-off-outline" message={t("code.offline")} />
      )}
    </>
  );
}
