import { format } from "date-fns/format";
import { useTranslation } from "react-i18next";

import {
  useDownloadExportMutation,
  useExportsQuery,
  useRequestExportMutation,
} from "../../../atoms/queries/privacy";
import { useServices } from "../../../atoms/serviceAtoms";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { MutedText } from "../../../components/ColoredText";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Notice } from "../../../components/Notice";
import { Page } from "../../../components/Page";
import { QueryStatus } from "../../../components/QueryStatus";
import { EmptyState, LoadingState } from "../../../components/StatusViews";

type Props = { householdId: string; onBack: () => void };

export function ExportScreen({ householdId, onBack }: Props) {
  const { t } = useTranslation("settings");
  const { uses24HourClock } = useServices().dependencies;
  const exportsQuery = useExportsQuery(householdId);
  const request = useRequestExportMutation(householdId);
  const download = useDownloadExportMutation();
  const latestExport = exportsQuery.data?.[0];
  const deadlineFormat = uses24HourClock ? "d MMMM, HH:mm" : "d MMMM, h:mm a";

  function requestExport() {
    download.reset();
    request.mutate();
  }

  function renderStatus() {
    if (!exportsQuery.data) {
      return <QueryStatus query={exportsQuery} />;
    }
    if (latestExport?.status === "pending") {
      return (
        <Card>
          <LoadingState label={t("export.pending")} />
          <ErrorNotice error={exportsQuery.error} />
        </Card>
      );
    }
    const requestProps = { isLoading: request.isPending, onPress: requestExport };
    if (latestExport?.status !== "ready" || !latestExport.expiresAt) {
      return (
        <>
          {latestExport && <Notice tone="error" message={t("export.failed")} />}
          <Button icon="file-export-outline" label={t("export.request")} {...requestProps} />
        </>
      );
    }
    return (
      <Card>
        <EmptyState
          icon="file-check-outline"
          title={t("export.readyTitle")}
          message={t("export.ready", { date: format(latestExport.expiresAt, deadlineFormat) })}
        />
        <Button
          icon="download"
          label={t("export.download")}
          isLoading={download.isPending}
          onPress={() => download.mutate(latestExport.id)}
        />
        <Button variant="text" label={t("export.requestAgain")} {...requestProps} />
      </Card>
    );
  }

  return (
    <Page title={t("export.title")} onBack={onBack}>
      <Card title={t("export.contentsTitle")}>
        <MutedText variant="bodyMedium">{t("export.contents")}</MutedText>
      </Card>
      <ErrorNotice error={download.error ?? request.error} />
      {renderStatus()}
    </Page>
  );
}
