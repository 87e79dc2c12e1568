import { useTranslation } from "react-i18next";

import { useSchedule } from "../../../atoms/queries/schedule";
import { useSelectedChild } from "../../../atoms/useSelectedChild";
import type { AppBarAction } from "../../../components/AppBar";
import { Page } from "../../../components/Page";
import { QueryStatus } from "../../../components/QueryStatus";
import { RefetchErrorNotice } from "../../../components/RefetchErrorNotice";
import { useShowSnackbar } from "../../../components/SnackbarHost";
import type { ApiSchemas } from "../../../core/api/types";
import { ChildSwitcher, useIsScheduleLocked } from "../../child-overview";
import { ReadOnlySchedule } from "../components/ReadOnlySchedule";
import { ScheduleEditor } from "../components/ScheduleEditor";
import { TabletSyncNotices } from "../components/TabletSyncNotices";

type Props = {
  /** The selected child. */
  child: ApiSchemas["ChildProfile"];
  actions: AppBarAction[];
  onSaved: () => void;
  onOpenMembership: () => void;
};

export function ScheduleScreen({ child, actions, onSaved, onOpenMembership }: Props) {
  const { t } = useTranslation("schedule");
  const showSnackbar = useShowSnackbar();
  const { household, isLocal, role } = useSelectedChild();
  const isLocked = useIsScheduleLocked();
  const { schedule, query } = useSchedule(child.id);
  const isMembershipActive = household?.membership.isActive === true;
  const title = t("title", { name: child.nickname });

  function handleSaved() {
    showSnackbar(t("save.saved", { name: child.nickname }));
    onSaved();
  }

  if (!schedule) {
    return (
      <Page title={title} actions={actions}>
        <ChildSwitcher />
        <QueryStatus query={query} />
      </Page>
    );
  }

  const notices = (
    <>
      <ChildSwitcher />
      {isLocal ? (
        <TabletSyncNotices />
      ) : (
        <RefetchErrorNotice query={query} message={t("status.stale")} />
      )}
    </>
  );

  if (isLocked) {
    return (
      <Page title={title} actions={actions}>
        {notices}
        <ReadOnlySchedule schedule={schedule} nickname={child.nickname} />
      </Page>
    );
  }
  return (
    <ScheduleEditor
      key={child.id}
      child={child}
      savedSchedule={schedule}
      title={title}
      actions={actions}
      notices={notices}
      isLearningLocked={!isMembershipActive}
      onOpenMembership={role === "owner" ? onOpenMembership : undefined}
      onSaved={handleSaved}
    />
  );
}
