import type { ReactNode } from "react";
import { Text } from "react-native-paper";

import { MutedText } from "../../../components/ColoredText";
import { useIsTextLarge } from "../../../components/hooks/useIsTextLarge";
import type { IconName } from "../../../components/Icon";
import { IconBadge } from "../../../components/IconBadge";
import { Fill, Row } from "../../../components/Stack";
import type { ToneName } from "../../../components/toneTypes";

type Props = {
  icon: IconName;
  tone: ToneName;
  title: string;
  /** One line each. */
  descriptions: string[];
  trailing: ReactNode;
};

/** A compact row of a card's history list, which a screen reader reads as one item. */
export function EventRow({ icon, tone, title, descriptions, trailing }: Props) {
  const isTextLarge = useIsTextLarge();

  return (
    <Row accessible>
      <IconBadge icon={icon} tone={tone} size={36} />
      <Fill>
        <Text variant="titleSmall">{title}</Text>
        {descriptions.map((description) => (
          <MutedText key={description} variant="bodyMedium">
            {description}
          </MutedText>
        ))}
        {isTextLarge && trailing}
      </Fill>
      {!isTextLarge && trailing}
    </Row>
  );
}
