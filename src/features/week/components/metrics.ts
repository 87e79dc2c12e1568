import type { IconName } from "../../../components/Icon";
import type { ToneName } from "../../../components/toneTypes";

export type MetricName = "playTime" | "breaks" | "bedtime" | "topics";

/** The chart's columns and the day's details share these, so the details are the chart's legend. */
export const METRIC_STYLES: Record<MetricName, { icon: IconName; tone: ToneName }> = {
  playTime: { icon: "gamepad-variant", tone: "play" },
  breaks: { icon: "leaf", tone: "break" },
  bedtime: { icon: "weather-night", tone: "bedtime" },
  topics: { icon: "lightbulb-on-outline", tone: "warning" },
};
