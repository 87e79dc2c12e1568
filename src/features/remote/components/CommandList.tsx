import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTheme } from "styled-components/native";

import { useCommandSender } from "../../../atoms/queries/commands";
import { MutedText } from "../../../components/ColoredText";
import { Column } from "../../../components/Stack";
import type { ChildOverview, OverviewCommand } from "../../../core/overview/types";
import { EventRow, IconLabel, useTimeFormatter } from "../../child-overview";
import { COMMAND_APPEARANCES, getCommandTitle } from "../logic/describeCommand";
import { CommandRow } from "./CommandRow";

type Props = { overview: ChildOverview; commands: OverviewCommand[] };

/** Lists the commands that are being sent, followed by `commands`. */
export function CommandList({ overview, commands }: Props) {
  const { t } = useTranslation("remote");
  const color = useTheme().tones.neutral.color;
  const { formatTime } = useTimeFormatter(overview.schedule.timeZone);
  const sendingCommands = useCommandSender(overview).unsentCommands.filter(
    ({ status }) => status === "sending",
  );

  if (sendingCommands.length === 0 && commands.length === 0) {
    return <MutedText variant="bodyMedium">{t("recent.empty")}</MutedText>;
  }
  return (
    <Column role="list" aria-label={t("recent.listLabel")}>
      {sendingCommands.map((command) => (
        <View key={command.id} role="listitem">
          <EventRow
            {...COMMAND_APPEARANCES[command.type]}
            title={getCommandTitle(t, command, formatTime)}
            descriptions={[t("recent.justNow")]}
            trailing={
              <IconLabel icon="clock-outline" color={color} label={t("statuses.sending")} />
            }
          />
        </View>
      ))}
      {commands.map((command) => (
        <View key={command.id} role="listitem">
          <CommandRow overview={overview} command={command} />
        </View>
      ))}
    </Column>
  );
}
