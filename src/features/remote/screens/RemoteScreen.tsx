import { useTranslation } from "react-i18next";

import type { AppBarAction } from "../../../components/AppBar";
import { Notice } from "../../../components/Notice";
import { type ActiveOverview, OverviewPage } from "../../child-overview";
import { BreakPauseCard } from "../components/BreakPauseCard";
import { ConnectionTile } from "../components/ConnectionTile";
import { ControlPanel } from "../components/ControlPanel";
import { TileGrid } from "../components/ControlTile";
import { RecentCommandsCard } from "../components/RecentCommandsCard";
import { RemoteLockNotice } from "../components/RemoteLockNotice";
import { TimeRequestCard } from "../components/TimeRequestCard";
import { UnsentCommandAlerts } from "../components/UnsentCommandAlerts";
import { useRemoteLock } from "../hooks/useRemoteLock";

type Links = { onPairTablet: () => void; onOpenMembership: () => void };

type Props = Links & { childId: string; actions: AppBarAction[] };

type ColumnProps = { overview: ActiveOverview };

export function RemoteScreen({ childId, actions, ...links }: Props) {
  const { t } = useTranslation("remote");

  return (
    <OverviewPage
      childId={childId}
      title={t("title")}
      actions={actions}
      onPairTablet={links.onPairTablet}
      renderContent={(overview) => ({
        primary: <ControlColumn overview={overview} {...links} />,
        secondary: overview.remoteTablet?.mode !== "single" && (
          <HistoryColumn overview={overview} />
        ),
      })}
    />
  );
}

function ControlColumn({ overview, ...links }: ColumnProps & Links) {
  const { t } = useTranslation("remote");
  const lock = useRemoteLock(overview);
  const { contact } = overview;

  if (lock) {
    return (
      <>
        <RemoteLockNotice lock={lock} isProminent {...links} />
        {lock === "membership" && (
          <TileGrid>
            <ConnectionTile overview={overview} />
          </TileGrid>
        )}
      </>
    );
  }
  return (
    <>
      <TimeRequestCard overview={overview} />
      {contact !== "online" && <Notice icon="timer-sand" message={t(`delay.${contact}`)} />}
      <UnsentCommandAlerts overview={overview} />
      <ControlPanel overview={overview} />
    </>
  );
}

function HistoryColumn({ overview }: ColumnProps) {
  const lock = useRemoteLock(overview);

  return (
    <>
      <RecentCommandsCard overview={overview} />
      {lock === null && <BreakPauseCard overview={overview} />}
    </>
  );
}
