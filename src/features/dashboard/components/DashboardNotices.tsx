import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useSaveSchedule } from "../../../atoms/queries/schedule";
import { useServices } from "../../../atoms/serviceAtoms";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Notice } from "../../../components/Notice";
import { logError } from "../../../core/async/logError";
import { formatTimeZone, isSameLocalTime } from "../../../core/overview/formatTime";
import type { ChildOverview } from "../../../core/overview/types";
import { isServerReachableAtom } from "../../../core/sync/TabletSync";
import { tabletNoticesAtom } from "../../../core/tablet/notices";
import { protectionStatusAtom } from "../../../core/tablet/Protection";
import { useIsScheduleLocked } from "../../child-overview";

type Props = { overview: ChildOverview; onOpenProtection: () => void };

export function DashboardNotices({ overview, onOpenProtection }: Props) {
  const { t } = useTranslation("dashboard");
  const { remoteTablet, child } = overview;
  const localProtection = useAtomValue(protectionStatusAtom);
  const isScheduleLocked = useIsScheduleLocked();

  return (
    <>
      {(remoteTablet ?? localProtection)?.isRevoked && (
        <Notice
          tone="error"
          icon="shield-alert-outline"
          title={t("revoked.title")}
          message={t(remoteTablet ? "revoked.remote" : "revoked.local", { name: child.nickname })}
          action={
            remoteTablet ? undefined : { label: t("revoked.action"), onPress: onOpenProtection }
          }
        />
      )}
      {!remoteTablet && <TabletNotices />}
      {!isScheduleLocked && <TimeZoneOffer overview={overview} />}
    </>
  );
}

function TabletNotices() {
  const { t } = useTranslation("dashboard", { keyPrefix: "notices" });
  const { tablet } = useServices();
  // A removed tablet returns to setup, which shows that notice.
  const notices = useAtomValue(tabletNoticesAtom).filter((notice) => notice !== "tabletRemoved");
  const isServerReachable = useAtomValue(isServerReachableAtom);

  return (
    <>
      {notices.map((notice) => (
        <Notice
          key={notice}
          tone="warning"
          message={t(notice)}
          action={{
            label: t("dismiss"),
            onPress: () => tablet.dismissNotice(notice).catch(logError),
          }}
        />
      ))}
      {!isServerReachable && <Notice icon="cloud-off-outline" message={t("serverNotReachable")} />}
    </>
  );
}

function TimeZoneOffer({ overview }: Pick<Props, "overview">) {
  const { t } = useTranslation("dashboard", { keyPrefix: "timeZone" });
  const { clock, dependencies } = useServices();
  const { child, schedule, remoteTablet } = overview;
  const { mutate: saveSchedule, isPending, error } = useSaveSchedule(child.id);
  const timeZone = remoteTablet?.timeZone ?? dependencies.clock.getTimeZone();
  if (isSameLocalTime(timeZone, schedule.timeZone, clock.getNowMs())) {
    return null;
  }
  const zone = formatTimeZone(timeZone);

  return (
    <>
      <Notice
        tone="warning"
        icon="map-clock-outline"
        title={t("offerTitle", { zone })}
        message={t("offerMessage", { zone: formatTimeZone(schedule.timeZone) })}
        action={{
          label: t("offerAction", { zone }),
          isLoading: isPending,
          onPress: () => saveSchedule({ ...schedule, timeZone }),
        }}
      />
      <ErrorNotice error={error} />
    </>
  );
}
