import styled from "styled-components/native";

import { ColoredText } from "../../../components/ColoredText";
import { Icon, type IconName } from "../../../components/Icon";
import { Row } from "../../../components/Stack";

type Props = { icon: IconName; color: string; label: string };

const Container = styled(Row)`
  flex-shrink: 1;
`;

export function IconLabel({ icon, color, label }: Props) {
  return (
    <Container $gap="xs">
      <Icon name={icon} size={16} color={color} />
      <ColoredText variant="labelMedium" $color={color}>
        {label}
      </ColoredText>
    </Container>
  );
}
