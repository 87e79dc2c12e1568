import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import styled from "styled-components/native";

import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { Fill } from "./Stack";

export type AppBarAction = { icon: IconName; label: string; onPress: () => void };

type Props = { title?: string; onBack?: () => void; actions?: AppBarAction[] };

/** At the headline size, a longer title is truncated on a narrow phone. */
const MAX_HEADLINE_LENGTH = 32;

const Bar = styled.View<{ $hasBackButton: boolean }>`
  min-height: 64px;
  padding: 8px 4px 8px ${({ $hasBackButton }) => ($hasBackButton ? 4 : 16)}px;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.spacing.xs}px;
`;

export function AppBar({ title, onBack, actions = [] }: Props) {
  const { t } = useTranslation();

  return (
    <Bar $hasBackButton={onBack !== undefined}>
      {onBack && <IconButton icon="arrow-left" label={t("actions.back")} onPress={onBack} />}
      <Fill>
        {title !== undefined && (
          <Text
            role="heading"
            variant={title.length > MAX_HEADLINE_LENGTH ? "titleMedium" : "headlineSmall"}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        )}
      </Fill>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </Bar>
  );
}
