import { millisecondsInSecond } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "styled-components/native";

import { comfortSettingsAtom, useSession } from "../../../atoms/tabletAtoms";
import { useNow } from "../../../atoms/useNow";
import { CountdownDisc } from "../../../components/countdown/CountdownDisc";
import { IconBadge } from "../../../components/IconBadge";
import { getCountdown } from "../../../core/session";

/** The only part of the activity that renders every second. */
export function BreakCountdown() {
  const { t } = useTranslation("activity");
  const size = useTheme().touchTarget.child;
  const { areDigitsHidden } = useAtomValue(comfortSettingsAtom);
  const session = useSession();
  const countdown = getCountdown(session, useNow(millisecondsInSecond, session.stateEndsAt ?? 0));

  if (countdown?.target !== "breakEnd") {
    return (
      <View accessible role="img" aria-label={t("breakOver")}>
        <IconBadge icon="hand-wave" tone="break" size={size} />
      </View>
    );
  }
  return (
    <CountdownDisc
      remainingMs={countdown.remainingMs}
      totalMs={countdown.totalMs}
      isRunning={countdown.isRunning}
      size={size}
      tone="break"
      icon="leaf"
      caption={t("breakRemaining")}
      areDigitsHidden={areDigitsHidden}
    />
  );
}
