import { useTheme } from "styled-components/native";

import { ColoredText, MutedText } from "../ColoredText";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { Icon } from "../Icon";
import { Row } from "../Stack";

type Props = { error?: string; hint?: string };

/** Shows `error` when there is one, otherwise `hint`. */
export function FieldMessage({ error, hint }: Props) {
  const { colors } = useTheme();
  useAnnouncement(error);

  if (error === undefined) {
    return hint === undefined ? null : <MutedText variant="bodySmall">{hint}</MutedText>;
  }
  return (
    <Row $gap="xs">
      <Icon name="alert-circle-outline" size={16} color={colors.error} />
      <ColoredText role="alert" variant="bodyMedium" $color={colors.error}>
        {error}
      </ColoredText>
    </Row>
  );
}
