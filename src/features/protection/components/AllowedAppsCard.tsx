import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import styled from "styled-components/native";

import { Button } from "../../../components/Button";
import { Card, CardSurface } from "../../../components/Card";
import { MutedText } from "../../../components/ColoredText";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { IconBadge } from "../../../components/IconBadge";
import { Notice } from "../../../components/Notice";
import { Fill, Row } from "../../../components/Stack";
import { protectionStatusAtom } from "../../../core/tablet/Protection";
import { useAllowedAppsPicker, useAllowedAppsQuery } from "../hooks/allowedApps";
import { PermissionRow } from "./PermissionRow";

const AppIcon = styled.Image`
  width: 40px;
  height: 40px;
`;

export function AllowedAppsCard() {
  const { t } = useTranslation("protection");
  const permissions = useAtomValue(protectionStatusAtom)?.permissions;
  const { count, apps } = useAllowedAppsQuery();
  const picker = useAllowedAppsPicker();
  const badge = <IconBadge icon="message-text-outline" tone="break" />;

  if (permissions?.authorisation !== "granted") {
    return (
      <Card title={t("apps.title")} action={badge}>
        <MutedText variant="bodyMedium">{t("apps.notNeeded")}</MutedText>
      </Card>
    );
  }
  return (
    <>
      <Card title={t("apps.title")} action={badge}>
        <MutedText variant="bodyMedium">{t("apps.message")}</MutedText>
        {apps.map(({ id, name, iconUri }) => (
          <Row key={id}>
            <AppIcon source={{ uri: iconUri }} aria-hidden />
            <Fill>
              <Text variant="titleSmall">{name}</Text>
            </Fill>
          </Row>
        ))}
        {count > apps.length && <Text variant="titleSmall">{t("apps.count", { count })}</Text>}
        <ErrorNotice error={picker.error} />
        <Button
          variant="secondary"
          icon="apps"
          label={t(count > 0 ? "apps.change" : "apps.choose")}
          isLoading={picker.isPending}
          onPress={picker.mutate}
        />
      </Card>
      {count > 0 && permissions.usageAccess === "denied" && (
        <Notice tone="warning" message={t("apps.usageAccessMissing")} />
      )}
      {count > 0 && permissions.usageAccess !== "notRequired" && (
        <CardSurface>
          <PermissionRow permission="usageAccess" status={permissions.usageAccess} />
        </CardSurface>
      )}
    </>
  );
}
