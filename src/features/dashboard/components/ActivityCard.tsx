import { millisecondsInSecond } from "date-fns/constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "../../../atoms/serviceAtoms";
import { useNow } from "../../../atoms/useNow";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { MutedText } from "../../../components/ColoredText";
import { Column } from "../../../components/Stack";
import { buildTimeline, isSessionStart } from "../../../core/overview/timeline";
import type { ChildOverview, OverviewEntry } from "../../../core/overview/types";
import { getLocalDayStart } from "../../../core/session";
import { EventRow, useActorName, useTimeFormatter } from "../../child-overview";
import { ENTRY_APPEARANCES, getEntryTitle } from "../logic/describeEntry";
import { TimelineBar } from "./TimelineBar";

type Props = { overview: ChildOverview };

const COLLAPSED_ENTRY_COUNT = 3;
const REFRESH_INTERVAL_MS = 15 * millisecondsInSecond;

/** Signs of tampering or of lost protection stay visible in the collapsed list. */
function needsAttention({ kind }: OverviewEntry): boolean {
  return kind === "clockChange" || kind === "serviceGap";
}

export function ActivityCard({ overview }: Props) {
  const { t } = useTranslation("dashboard");
  const { platform } = useServices().dependencies;
  const [isExpanded, setIsExpanded] = useState(false);
  const { entries, session, schedule, remoteTablet } = overview;
  const { formatTime } = useTimeFormatter(schedule.timeZone);
  const getActorName = useActorName();
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  const dayStartMs = getLocalDayStart(nowMs, schedule.timeZone);
  const todayEntries = entries
    .map((entry, index) => ({
      ...entry,
      title: isSessionStart(entry, entries[index - 1])
        ? t("entries.sessionStart")
        : getEntryTitle(t, entry, formatTime),
    }))
    .filter(({ at }) => at >= dayStartMs)
    .reverse();
  const collapsedEntries = todayEntries.filter(
    (entry, index) => index < COLLAPSED_ENTRY_COUNT || needsAttention(entry),
  );

  return (
    <Card title={t("activity.title")}>
      <TimelineBar
        timeline={buildTimeline({ entries, session, nowMs }, dayStartMs, nowMs)}
        nowMs={nowMs}
        isPlayTimeElapsed={(remoteTablet?.platform ?? platform) === "ios"}
        formatTime={formatTime}
      />
      {todayEntries.length === 0 ? (
        <MutedText variant="bodyMedium">{t("activity.empty")}</MutedText>
      ) : (
        <Column role="list" aria-label={t("activity.title")}>
          {(isExpanded ? todayEntries : collapsedEntries).map((entry) => (
            <View key={entry.id} role="listitem">
              <EventRow
                {...ENTRY_APPEARANCES[entry.kind]}
                title={entry.title}
                descriptions={entry.actor ? [getActorName(entry.actor)] : []}
                trailing={<MutedText variant="labelMedium">{formatTime(entry.at)}</MutedText>}
              />
            </View>
          ))}
        </Column>
      )}
      {todayEntries.length > collapsedEntries.length && (
        <Button
          variant="text"
          icon={isExpanded ? "chevron-up" : "chevron-down"}
          label={
            isExpanded
              ? t("activity.showFewer")
              : t("activity.showAll", { total: todayEntries.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
