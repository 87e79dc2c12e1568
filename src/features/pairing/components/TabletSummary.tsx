import { useTranslation } from "react-i18next";
import { useTheme } from "styled-components/native";

import { Card } from "../../../components/Card";
import { ColoredText } from "../../../components/ColoredText";
import { Icon } from "../../../components/Icon";
import { Fill, Row } from "../../../components/Stack";

type Props = { nickname: string; details: string[] };

export function TabletSummary({ nickname, details }: Props) {
  const { t } = useTranslation("pairing");
  const color = useTheme().colors.onPrimaryContainer;

  return (
    <Card tone="play">
      <Row $gap="lg">
        <Icon name="tablet" size={56} color={color} />
        <Fill>
          <ColoredText role="heading" variant="titleLarge" $color={color}>
            {t("devices.tabletName", { nickname })}
          </ColoredText>
          {details.map((detail) => (
            <ColoredText key={detail} variant="bodyMedium" $color={color}>
              {detail}
            </ColoredText>
          ))}
        </Fill>
      </Row>
    </Card>
  );
}
