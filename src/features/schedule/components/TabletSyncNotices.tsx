import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { Notice } from "../../../components/Notice";
import { logError } from "../../../core/async/logError";
import { tabletNoticesAtom } from "../../../core/tablet/notices";
import { pendingScheduleAtom } from "../../../core/tablet/SettingsStore";

/** The upload state of a schedule saved on this tablet. Renders nothing on a phone. */
export function TabletSyncNotices() {
  const { t } = useTranslation("schedule");
  const { tablet } = useServices();
  const isPending = useAtomValue(pendingScheduleAtom) !== null;
  const isRejected = useAtomValue(tabletNoticesAtom).includes("scheduleRejected");

  return (
    <>
      {isRejected && (
        <Notice
          tone="warning"
          title={t("status.rejectedTitle")}
          message={t("status.rejected")}
          action={{
            label: t("status.dismiss"),
            onPress: () => tablet.dismissNotice("scheduleRejected").catch(logError),
          }}
        />
      )}
      {isPending && (
        <Notice
          icon="cloud-upload-outline"
          title={t("status.pendingTitle")}
          message={t("status.pending")}
        />
      )}
    </>
  );
}
