import type { UseQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { Fragment, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { type FetchedDashboard, useDashboardQuery } from "../../../atoms/queries/dashboard";
import { useSelectedChild } from "../../../atoms/useSelectedChild";
import type { AppBarAction } from "../../../components/AppBar";
import { Page } from "../../../components/Page";
import { QueryStatus } from "../../../components/QueryStatus";
import { RefetchErrorNotice } from "../../../components/RefetchErrorNotice";
import { buildLocalOverview, buildRemoteOverview } from "../../../core/overview/buildOverview";
import type { ChildOverview } from "../../../core/overview/types";
import { recentEventsAtom } from "../../../core/tablet/EventLog";
import { sessionRecordAtom } from "../../../core/tablet/SessionStore";
import { tabletSettingsAtom } from "../../../core/tablet/SettingsStore";
import { useTimeFormatter } from "../hooks/useTimeFormatter";
import type { ActiveOverview } from "../types";
import { ChildSwitcher } from "./ChildSwitcher";
import { NoSessionState } from "./NoSessionState";
import { TimeZoneNotice } from "./TimeZoneNotice";

type OverviewPageSlots = { primary: ReactNode; secondary: ReactNode };

type Props = {
  childId: string;
  title: string;
  actions: AppBarAction[];
  onPairTablet: () => void;
  renderContent: (overview: ActiveOverview) => OverviewPageSlots;
  /** Follows the explanation when there is no session to show. */
  emptyStateFooter?: ReactNode;
};

type FrameProps = Props & {
  overview: ChildOverview | undefined;
  /** Describes the state of loading. */
  children?: ReactNode;
};

type StaleDataProps = { query: UseQueryResult<unknown>; dashboard: FetchedDashboard };

/** Loads the child's overview from the right source, and shows every state that has no session. */
export function OverviewPage(props: Props) {
  return useSelectedChild().isLocal ? <LocalPage {...props} /> : <RemotePage {...props} />;
}

function LocalPage(props: Props) {
  const settings = useAtomValue(tabletSettingsAtom);
  const record = useAtomValue(sessionRecordAtom);
  const events = useAtomValue(recentEventsAtom);

  return (
    settings &&
    record && <PageFrame {...props} overview={buildLocalOverview(settings, record, events)} />
  );
}

function RemotePage(props: Props) {
  const query = useDashboardQuery(props.childId);
  const { data } = query;
  const overview = useMemo(() => data && buildRemoteOverview(data, data.fetchedAtMs), [data]);

  return (
    <PageFrame {...props} overview={overview}>
      {data ? <StaleDataNotice query={query} dashboard={data} /> : <QueryStatus query={query} />}
    </PageFrame>
  );
}

function PageFrame(props: FrameProps) {
  const { title, actions, overview, renderContent, emptyStateFooter, children } = props;
  const slots = overview?.session && renderContent({ ...overview, session: overview.session });

  return (
    <Page
      title={title}
      actions={actions}
      secondaryColumn={
        slots?.secondary && <Fragment key={props.childId}>{slots.secondary}</Fragment>
      }
    >
      <ChildSwitcher />
      {children}
      {slots && <TimeZoneNotice timeZone={overview.schedule.timeZone} />}
      {/* The key discards the state that belongs to the previous child. */}
      <Fragment key={props.childId}>{slots?.primary}</Fragment>
      {overview && !slots && (
        <>
          <NoSessionState overview={overview} onPairTablet={props.onPairTablet} />
          {emptyStateFooter}
        </>
      )}
    </Page>
  );
}

function StaleDataNotice({ query, dashboard }: StaleDataProps) {
  const { t } = useTranslation("dashboard");
  const { formatPastTime } = useTimeFormatter(dashboard.schedule.timeZone);
  const message = t("stale", { time: formatPastTime(dashboard.fetchedAtMs) });

  return <RefetchErrorNotice query={query} title={t("staleTitle")} message={message} />;
}
