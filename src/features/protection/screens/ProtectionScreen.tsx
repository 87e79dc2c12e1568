import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { Notice } from "../../../components/Notice";
import { Page } from "../../../components/Page";
import { WeatherPermissionCard } from "../../weather";
import { AllowedAppsCard } from "../components/AllowedAppsCard";
import { PermissionList } from "../components/PermissionList";
import { ProtectionSummary } from "../components/ProtectionSummary";
import { useLocalProtectionReport } from "../hooks/useLocalProtectionReport";
import { getProtectionLevel } from "../logic/protectionLevel";

type Props = { onBack: () => void };

/** For the child's tablet only. */
export function ProtectionScreen({ onBack }: Props) {
  const { t } = useTranslation("protection");
  const { platform } = useServices().dependencies;
  const report = useLocalProtectionReport();

  return (
    <Page
      title={t("title")}
      onBack={onBack}
      secondaryColumn={
        <>
          <AllowedAppsCard />
          <WeatherPermissionCard />
        </>
      }
    >
      {report && <ProtectionSummary level={getProtectionLevel(report)} />}
      <PermissionList />
      {platform === "ios" && <Notice title={t("iPad.title")} message={t("iPad.details")} />}
    </Page>
  );
}
