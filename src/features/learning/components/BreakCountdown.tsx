import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "styled-components/native";

import { useSession } from "../../../atoms/tabletAtoms";
import { IconBadge } from "../../../components/IconBadge";
import { SessionDisc } from "../../child-shell";

/** The time left in the break, or a waving hand once the break has ended. */
export function BreakCountdown() {
  const { t } = useTranslation("activity");
  const size = useTheme().touchTarget.child;
  return useSession().state === "onBreak" ? (
    <SessionDisc size={size} tone="break" />
  ) : (
    <View accessible role="img" aria-label={t("breakOver")}>
      <IconBadge icon="hand-wave" tone="break" size={size} />
    </View>
  );
}
