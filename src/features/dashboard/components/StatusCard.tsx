import { millisecondsInHour } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import styled, { useTheme } from "styled-components/native";

import { Card } from "../../../components/Card";
import { ColoredText } from "../../../components/ColoredText";
import { CountdownDisc } from "../../../components/countdown/CountdownDisc";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Stack";
import type { ChildStatus } from "../../../core/overview/childStatus";
import {
  type ActiveOverview,
  IconLabel,
  STATUS_APPEARANCES,
  useChangeAnnouncement,
  useChildStatus,
  useTimeFormatter,
} from "../../child-overview";
import { ConnectionLabel, QuickActions, useRemoteLock } from "../../remote";
import { listStatusDetails } from "../logic/describeStatus";

type Props = { overview: ActiveOverview };

const DISC_SIZE = 112;
/** The disc counts minutes, which are hard to read beyond the longest play interval. */
const MAX_DISC_DURATION_MS = 2 * millisecondsInHour;
const MIN_SUMMARY_WIDTH = 150;
/** Older data, as after a return from the background, does not show that the tablet is online. */
const MAX_CURRENT_DATA_AGE_MS = 45_000;

const Emblem = styled.View`
  width: ${DISC_SIZE}px;
  height: ${DISC_SIZE}px;
  border-radius: ${DISC_SIZE / 2}px;
  align-items: center;
  justify-content: center;
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** Wraps below the disc when large text leaves it too little width. */
const Summary = styled.View<{ $fontScale: number }>`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: ${({ $fontScale }) => MIN_SUMMARY_WIDTH * $fontScale}px;
  gap: 2px;
`;

function StatusDisc({ status }: { status: ChildStatus }) {
  const { t } = useTranslation("dashboard");
  const { tones } = useTheme();
  const { icon, tone } = STATUS_APPEARANCES[status.kind];
  const { countdown, kind } = status;

  return countdown && countdown.remainingMs <= MAX_DISC_DURATION_MS && kind !== "asleep" ? (
    <CountdownDisc
      {...countdown}
      size={DISC_SIZE}
      tone={tone}
      caption={t(`countdown.${countdown.target}`)}
    />
  ) : (
    <Emblem>
      <Icon name={icon} size={DISC_SIZE / 2} color={tones[tone].color} />
    </Emblem>
  );
}

export function StatusCard({ overview }: Props) {
  const { t } = useTranslation("dashboard");
  const { fontScale } = useWindowDimensions();
  const { formatTime, formatPastTime } = useTimeFormatter(overview.schedule.timeZone);
  const status = useChildStatus(overview);
  const isControllable = useRemoteLock(overview) === null;
  const { tone } = STATUS_APPEARANCES[status.kind];
  const color = useTheme().tones[tone].onContainer;
  const { contact, fetchedAtMs, remoteTablet } = overview;
  const dataAgeMs = fetchedAtMs === null ? 0 : status.session.updatedAt - fetchedAtMs;
  const isOnline = contact === "online" && dataAgeMs <= MAX_CURRENT_DATA_AGE_MS;
  const details = listStatusDetails(t, status, formatTime);
  const state = t(`status.${status.phase}`);
  const headline = t(`status.${status.kind}`);
  useChangeAnnouncement(headline);

  return (
    <Card tone={tone}>
      <Row $gap="lg" $isWrapping>
        <StatusDisc status={status} />
        <Summary $fontScale={fontScale}>
          {contact === "away" && (
            <ColoredText variant="labelMedium" $color={color}>
              {t("details.expected")}
            </ColoredText>
          )}
          <ColoredText role="heading" variant="headlineSmall" $color={color}>
            {headline}
          </ColoredText>
          {(contact === "offline" ? [t("details.expectedState", { state })] : details).map(
            (line) => (
              <ColoredText key={line} variant="bodyLarge" $color={color}>
                {line}
              </ColoredText>
            ),
          )}
          {remoteTablet && !isOnline && (
            <IconLabel
              icon="history"
              color={color}
              label={t("lastSeen", { time: formatPastTime(Date.parse(remoteTablet.lastSeenAt)) })}
            />
          )}
          <ConnectionLabel
            overview={overview}
            color={color}
            fallbackLabel={remoteTablet && isOnline ? t("tabletOnline") : null}
          />
        </Summary>
      </Row>
      {isControllable && <QuickActions overview={overview} status={status} />}
      {isControllable && contact !== "online" && (
        <ColoredText variant="bodyMedium" $color={color}>
          {t(`delay.${contact}`, { ns: "remote" })}
        </ColoredText>
      )}
    </Card>
  );
}
