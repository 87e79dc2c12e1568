import { useState } from "react";
import { useTranslation } from "react-i18next";

import { type ActiveOverview, useChildStatus } from "../../child-overview";
import { useControls } from "../hooks/useControls";
import { COMMAND_APPEARANCES } from "../logic/describeCommand";
import { BedtimeDialog } from "./BedtimeDialog";
import { ConnectionTile } from "./ConnectionTile";
import { ControlTile, TileGrid } from "./ControlTile";
import { TimeAdjuster } from "./TimeAdjuster";

type Props = { overview: ActiveOverview };

export function ControlPanel({ overview }: Props) {
  const { t } = useTranslation("remote");
  const [isBedtimeDialogOpen, setIsBedtimeDialogOpen] = useState(false);
  const status = useChildStatus(overview);
  const getControl = useControls(overview, status);
  const startBreak = getControl({ type: "startBreak", payload: {} });
  const resume = getControl({ type: "resume", payload: {} });
  // Only bedtime itself rules out both choices of the dialog.
  const bedtimeDisabledText =
    status.phase === "bedtime"
      ? getControl({ type: "setBedtime", payload: { bedtimeAt: null } }).disabledText
      : null;

  function setBedtime(bedtimeAt: number | null): void {
    setIsBedtimeDialogOpen(false);
    getControl({ type: "setBedtime", payload: { bedtimeAt } }).send();
  }

  return (
    <>
      <TimeAdjuster overview={overview} status={status} />
      <TileGrid>
        <ControlTile
          {...COMMAND_APPEARANCES.startBreak}
          title={t("commands.startBreak")}
          description={t("tiles.startBreak")}
          disabledText={startBreak.disabledText}
          onPress={startBreak.send}
        />
        <ControlTile
          {...COMMAND_APPEARANCES.setBedtime}
          title={t("bedtime.title")}
          description={t("tiles.bedtime")}
          disabledText={bedtimeDisabledText}
          onPress={() => setIsBedtimeDialogOpen(true)}
        />
        <ControlTile
          {...COMMAND_APPEARANCES.resume}
          title={t("commands.resume")}
          description={t(status.phase === "break" ? "tiles.endBreak" : "tiles.resume")}
          disabledText={resume.disabledText}
          onPress={resume.send}
        />
        <ConnectionTile overview={overview} />
      </TileGrid>
      {isBedtimeDialogOpen && (
        <BedtimeDialog
          session={status.session}
          onConfirm={setBedtime}
          onCancel={() => setIsBedtimeDialogOpen(false)}
        />
      )}
    </>
  );
}
