import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";

import { ColoredText } from "../../../components/ColoredText";
import { Icon } from "../../../components/Icon";
import { Row } from "../../../components/Stack";
import type { PermissionStatus } from "../../../core/platform/screenTime";

type Props = { status: PermissionStatus };

const STATUS_APPEARANCES = {
  granted: { icon: "check-circle", tone: "break" },
  denied: { icon: "alert-circle", tone: "warning" },
  unsupported: { icon: "minus-circle", tone: "neutral" },
} as const;

export function PermissionStatusLabel({ status }: Props) {
  const { t } = useTranslation("protection");
  const { tones } = useTheme();
  if (status === "notRequired") {
    return null;
  }
  const { icon, tone } = STATUS_APPEARANCES[status];

  return (
    <Row $gap="xs">
      <Icon name={icon} size={18} color={tones[tone].color} />
      <ColoredText variant="labelLarge" $color={tones[tone].color}>
        {t(`status.${status}`)}
      </ColoredText>
    </Row>
  );
}
