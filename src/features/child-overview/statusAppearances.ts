import type { IconName } from "../../components/Icon";
import type { ToneName } from "../../components/toneTypes";
import type { ChildStatus } from "../../core/overview/childStatus";

export const STATUS_APPEARANCES: Record<ChildStatus["kind"], { icon: IconName; tone: ToneName }> = {
  playing: { icon: "gamepad-variant", tone: "play" },
  warning: { icon: "bell-ring-outline", tone: "warning" },
  break: { icon: "leaf", tone: "break" },
  waiting: { icon: "hand-wave-outline", tone: "break" },
  bedtime: { icon: "weather-night", tone: "bedtime" },
  asleep: { icon: "sleep", tone: "neutral" },
  offline: { icon: "cloud-off-outline", tone: "neutral" },
};
