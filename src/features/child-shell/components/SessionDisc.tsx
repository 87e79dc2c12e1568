import { millisecondsInMinute, millisecondsInSecond } from "date-fns/constants";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";
import { comfortSettingsAtom, useSession } from "../../../atoms/tabletAtoms";
import { useNow } from "../../../atoms/useNow";
import { STEP_ICONS } from "../../../components/child/StepStrip";
import { CountdownDisc } from "../../../components/countdown/CountdownDisc";
import type { ToneName } from "../../../components/toneTypes";
import { type Countdown, getCountdown } from "../../../core/session";

type Props = { size: number; tone: ToneName };

type TargetDiscProps = Props & { countdown: Countdown; timeScale?: number };

const TARGET_ICONS = {
  break: STEP_ICONS.play,
  bedtime: STEP_ICONS.bedtime,
  breakEnd: STEP_ICONS.break,
};

/** A disc that is captioned for the countdown's target and follows the comfort settings. */
export function TargetDisc({ countdown: { target, ...timing }, ...discProps }: TargetDiscProps) {
  const { t } = useTranslation("child");
  const { areDigitsHidden } = useAtomValue(comfortSettingsAtom);

  return (
    <CountdownDisc
      {...timing}
      {...discProps}
      caption={t(`countdown.${target}`)}
      icon={TARGET_ICONS[target]}
      areDigitsHidden={areDigitsHidden}
    />
  );
}

/** Renders only when its digits change: once a minute, then once a second in the last minute. */
export function SessionDisc(props: Props) {
  const { clock } = useServices();
  const session = useSession();
  const endsAt = session.stateEndsAt ?? 0;
  const isLastMinute = endsAt - clock.getNowMs() <= millisecondsInMinute;
  const nowMs = useNow(isLastMinute ? millisecondsInSecond : millisecondsInMinute, endsAt);
  const countdown = getCountdown(session, nowMs);

  return countdown && <TargetDisc countdown={countdown} {...props} />;
}
