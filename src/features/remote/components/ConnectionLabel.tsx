import { useConnectionCheck } from "../../../atoms/queries/connectionCheck";
import type { IconName } from "../../../components/Icon";
import type { ChildOverview, ConnectionCheck } from "../../../core/overview/types";
import { IconLabel } from "../../child-overview";
import { useConnectionText } from "../hooks/useConnectionText";

type Props = {
  overview: ChildOverview;
  color: string;
  /** Shown until a check has been run. */
  fallbackLabel: string | null;
};

const RESULT_ICONS: Record<ConnectionCheck["result"], IconName> = {
  pending: "clock-outline",
  connected: "check-circle",
  notReachable: "alert-circle-outline",
  serverNotReachable: "alert-circle-outline",
};

/** The result of the last connection check. */
export function ConnectionLabel({ overview, color, fallbackLabel }: Props) {
  const { check } = useConnectionCheck(overview);
  const label = useConnectionText(check, overview) ?? fallbackLabel;
  const icon = RESULT_ICONS[check?.result ?? "connected"];

  return label !== null && <IconLabel icon={icon} color={color} label={label} />;
}
