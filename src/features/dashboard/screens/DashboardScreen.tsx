import { useTranslation } from "react-i18next";

import type { AppBarAction } from "../../../components/AppBar";
import type { ApiSchemas } from "../../../core/api/types";
import { type ActiveOverview, OverviewPage } from "../../child-overview";
import { ProtectionCard } from "../../protection";
import { LatestCommands, RemoteLockNotice, TimeRequestCard, useRemoteLock } from "../../remote";
import { ActivityCard } from "../components/ActivityCard";
import { DashboardNotices } from "../components/DashboardNotices";
import { DashboardShortcuts, type ShortcutLinks } from "../components/DashboardShortcuts";
import { LearningCard } from "../components/LearningCard";
import { StatusCard } from "../components/StatusCard";

type Links = ShortcutLinks & {
  onPairTablet: () => void;
  onOpenMembership: () => void;
  onOpenProtection: () => void;
};

type Props = Links & { child: ApiSchemas["ChildProfile"]; actions: AppBarAction[] };

type ColumnProps = { overview: ActiveOverview; links: Links };

export function DashboardScreen({ child, actions, ...links }: Props) {
  const { t } = useTranslation("dashboard");

  return (
    <OverviewPage
      childId={child.id}
      title={t("title", { name: child.nickname })}
      actions={actions}
      onPairTablet={links.onPairTablet}
      emptyStateFooter={<DashboardShortcuts hasSession={false} {...links} />}
      renderContent={(overview) => ({
        primary: <StatusColumn overview={overview} links={links} />,
        secondary: <DetailColumn overview={overview} links={links} />,
      })}
    />
  );
}

function StatusColumn({ overview, links }: ColumnProps) {
  const lock = useRemoteLock(overview);

  return (
    <>
      <DashboardNotices overview={overview} onOpenProtection={links.onOpenProtection} />
      {lock === null && <TimeRequestCard overview={overview} />}
      <StatusCard overview={overview} />
      {lock ? (
        <RemoteLockNotice
          lock={lock}
          onPairTablet={links.onPairTablet}
          onOpenMembership={links.onOpenMembership}
        />
      ) : (
        <LatestCommands overview={overview} />
      )}
      <ActivityCard overview={overview} />
    </>
  );
}

function DetailColumn({ overview, links }: ColumnProps) {
  return (
    <>
      <LearningCard overview={overview} onOpenMembership={links.onOpenMembership} />
      <DashboardShortcuts hasSession {...links} />
      {overview.remoteTablet ? (
        <ProtectionCard tablet={overview.remoteTablet} />
      ) : (
        <ProtectionCard onOpen={links.onOpenProtection} />
      )}
    </>
  );
}
