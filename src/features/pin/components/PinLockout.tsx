import { useTranslation } from "react-i18next";
import styled, { useTheme } from "styled-components/native";

import { useTabletSettings } from "../../../atoms/tabletAtoms";
import { ColoredText, MutedText } from "../../../components/ColoredText";
import { formatMinutesAndSeconds } from "../../../components/formatMinutesAndSeconds";
import { useAnnouncement } from "../../../components/hooks/useAnnouncement";
import { EmptyState } from "../../../components/StatusViews";

type Props = { remainingMs: number };

const RemainingTime = styled(ColoredText)`
  font-variant: tabular-nums;
`;

export function PinLockout({ remainingMs }: Props) {
  const { t } = useTranslation("pin");
  const { colors } = useTheme();
  const { mode, membership } = useTabletSettings();
  const time = formatMinutesAndSeconds(remainingMs);
  useAnnouncement(t("lockout.title"));

  return (
    <EmptyState title={t("lockout.title")} message={t("lockout.message")}>
      <RemainingTime
        role="timer"
        aria-label={t("lockout.remaining", { time })}
        variant="displayMedium"
        $color={colors.primary}
      >
        {time}
      </RemainingTime>
      {mode === "paired" && membership.isActive && (
        <MutedText variant="bodyMedium" $isCentered>
          {t("lockout.remoteResume")}
        </MutedText>
      )}
    </EmptyState>
  );
}
