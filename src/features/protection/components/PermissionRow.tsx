import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import styled from "styled-components/native";

import { useServices } from "../../../atoms/serviceAtoms";
import { Button } from "../../../components/Button";
import { MutedText } from "../../../components/ColoredText";
import { ErrorNotice } from "../../../components/ErrorNotice";
import type { IconName } from "../../../components/Icon";
import { IconBadge } from "../../../components/IconBadge";
import { Column } from "../../../components/Stack";
import { TitleRow } from "../../../components/TitleRow";
import type {
  PermissionStatus,
  ScreenTimePermission,
  ScreenTimeStatus,
} from "../../../core/platform/screenTime";
import { usePermissionRequest } from "../hooks/usePermissionRequest";
import { PermissionStatusLabel } from "./PermissionStatusLabel";

type Props = {
  permission: ScreenTimePermission;
  status: PermissionStatus;
  onAnswered?: (permission: ScreenTimePermission) => void;
};

const PERMISSION_ICONS: Record<ScreenTimePermission, IconName> = {
  authorisation: "layers-outline",
  notifications: "bell-outline",
  batteryExemption: "battery-heart-outline",
  usageAccess: "eye-check-outline",
};

const Container = styled(Column)`
  padding: 16px;
`;

function getReasonKey(permission: ScreenTimePermission, platform: ScreenTimeStatus["platform"]) {
  const existsOnIos = permission === "authorisation" || permission === "notifications";
  return platform === "ios" && existsOnIos
    ? (`permissions.${permission}.iosReason` as const)
    : (`permissions.${permission}.reason` as const);
}

/** Explains one permission, and asks for it only when the parent presses the button. */
export function PermissionRow({ permission, status, onAnswered }: Props) {
  const { t } = useTranslation("protection");
  const { platform } = useServices().dependencies;
  const request = usePermissionRequest();
  const title = t(`permissions.${permission}.title`);

  return (
    <Container $gap="sm">
      <TitleRow
        leading={<IconBadge icon={PERMISSION_ICONS[permission]} />}
        trailing={
          status === "denied" ? (
            <Button
              variant={permission === "authorisation" ? "primary" : "secondary"}
              label={t("allow")}
              accessibilityLabel={t("allowLabel", { title })}
              isLoading={request.isPending}
              onPress={() =>
                request.mutate(permission, { onSettled: () => onAnswered?.(permission) })
              }
            />
          ) : (
            <PermissionStatusLabel status={status} />
          )
        }
      >
        <Text variant="titleSmall">{title}</Text>
      </TitleRow>
      {status !== "unsupported" && (
        <MutedText variant="bodyMedium">{t(getReasonKey(permission, platform))}</MutedText>
      )}
      <ErrorNotice error={request.error} />
    </Container>
  );
}
