import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { useServices } from "../../../atoms/serviceAtoms";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { MutedText } from "../../../components/ColoredText";
import { Fill, Row } from "../../../components/Stack";
import type { ApiSchemas } from "../../../core/api/types";
import { useLocalProtectionReport } from "../hooks/useLocalProtectionReport";
import {
  getProtectionLevel,
  listRelevantPermissions,
  type ProtectionReport,
} from "../logic/protectionLevel";
import { PermissionStatusLabel } from "./PermissionStatusLabel";
import { ProtectionSummary } from "./ProtectionSummary";

type Tablet = ApiSchemas["Tablet"];

/** `tablet` shows what another device reported; `onOpen` shows this device and leads to the fix. */
type Props = { tablet: Tablet } | { onOpen: () => void };

type ReportCardProps = {
  report: ProtectionReport | null;
  platform: Tablet["platform"];
  onOpen?: () => void;
};

export function ProtectionCard(props: Props) {
  if ("onOpen" in props) {
    return <LocalProtectionCard onOpen={props.onOpen} />;
  }
  const { protection, isRevoked, platform } = props.tablet;
  const report = protection && { permissions: protection, isRevoked, hasAllowedApps: false };
  return <ReportCard report={report} platform={platform} />;
}

function LocalProtectionCard({ onOpen }: Pick<ReportCardProps, "onOpen">) {
  const { platform } = useServices().dependencies;
  return <ReportCard report={useLocalProtectionReport()} platform={platform} onOpen={onOpen} />;
}

function ReportCard({ report, platform, onOpen }: ReportCardProps) {
  const { t } = useTranslation("protection");
  if (!report) {
    return (
      <Card title={t("title")}>
        <MutedText variant="bodyMedium">{t("notReported")}</MutedText>
      </Card>
    );
  }
  const level = getProtectionLevel(report);
  const isFixable = level !== "full" && level !== "unsupported";

  return (
    <Card title={t("title")}>
      <ProtectionSummary level={level} />
      {listRelevantPermissions(report).map((permission) => (
        <Row key={permission} accessible>
          <Fill>
            <Text variant="bodyMedium">{t(`permissions.${permission}.title`)}</Text>
          </Fill>
          <PermissionStatusLabel status={report.permissions[permission]} />
        </Row>
      ))}
      {platform === "ios" && <MutedText variant="bodyMedium">{t("iPad.summary")}</MutedText>}
      {isFixable && !onOpen && <MutedText variant="bodyMedium">{t("fixOnTablet")}</MutedText>}
      {onOpen && (
        <Button
          variant={isFixable ? "primary" : "secondary"}
          label={t(isFixable ? "fix" : "review")}
          onPress={onOpen}
        />
      )}
    </Card>
  );
}
