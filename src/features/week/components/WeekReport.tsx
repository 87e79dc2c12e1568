import { millisecondsInMinute } from "date-fns/constants";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useActivityQuery } from "../../../atoms/queries/activity";
import { useServices } from "../../../atoms/serviceAtoms";
import { useNow } from "../../../atoms/useNow";
import { Page } from "../../../components/Page";
import { QueryStatus } from "../../../components/QueryStatus";
import { RefetchErrorNotice } from "../../../components/RefetchErrorNotice";
import { EmptyState } from "../../../components/StatusViews";
import type { ApiSchemas } from "../../../core/api/types";
import { TimeZoneNotice } from "../../child-overview";
import type { WeekContext } from "../hooks/useWeekContext";
import { getWeekRange } from "../logic/weekRange";
import { buildWeekSummary, type DaySummary, isDayEmpty } from "../logic/weekSummary";
import { buildShareText, formatWeekRange, type WeekTextOptions } from "../logic/weekText";
import { DayDetails } from "./DayDetails";
import { ShareButton } from "./ShareButton";
import { WeekChart } from "./WeekChart";
import { WeekPager } from "./WeekPager";
import { WeekTotals } from "./WeekTotals";

type Props = {
  child: ApiSchemas["ChildProfile"];
  context: WeekContext;
  title: string;
  onBack: () => void;
};

export function WeekReport({ child, context, ...pageProps }: Props) {
  const { t } = useTranslation("week");
  const { uses24HourClock } = useServices().dependencies;
  const [weeksAgo, setWeeksAgo] = useState(0);
  const [selectedDayStartMs, setSelectedDayStartMs] = useState<number | null>(null);
  const { timeZone, session, isIpad } = context;
  const range = getWeekRange(useNow(millisecondsInMinute), timeZone, weeksAgo);
  const query = useActivityQuery(child.id, range.fromMs, range.toMs);
  const week = query.data && buildWeekSummary(range, query.data, session);
  const textOptions: WeekTextOptions = {
    timeZone,
    uses24HourClock,
    playContext: isIpad ? "elapsed" : undefined,
  };

  function selectDay({ startMs }: DaySummary) {
    setSelectedDayStartMs(startMs);
  }

  const header = (
    <>
      <WeekPager
        rangeText={formatWeekRange(range, timeZone)}
        weeksAgo={weeksAgo}
        onChange={setWeeksAgo}
      />
      <RefetchErrorNotice query={query} message={t("stale")} />
    </>
  );

  if (!week || week.days.every(isDayEmpty)) {
    const emptyKey = weeksAgo === 0 ? "empty.currentWeek" : "empty.pastWeek";
    return (
      <Page {...pageProps} header={header}>
        {week ? (
          <EmptyState title={t("empty.title")} message={t(emptyKey, { name: child.nickname })} />
        ) : (
          <QueryStatus query={query} />
        )}
      </Page>
    );
  }

  const selectedDay =
    week.days.find(({ startMs }) => startMs === selectedDayStartMs) ??
    week.days.filter((day) => !isDayEmpty(day)).at(-1)!;

  return (
    <Page
      {...pageProps}
      header={header}
      secondaryColumn={
        <>
          <DayDetails
            days={week.days}
            day={selectedDay}
            onSelectDay={selectDay}
            textOptions={textOptions}
          />
          <ShareButton getText={() => buildShareText(child.nickname, range, week, textOptions)} />
        </>
      }
    >
      <TimeZoneNotice timeZone={timeZone} />
      <WeekTotals week={week} playContext={textOptions.playContext} />
      <WeekChart
        days={week.days}
        selectedDay={selectedDay}
        onSelectDay={selectDay}
        textOptions={textOptions}
      />
    </Page>
  );
}
