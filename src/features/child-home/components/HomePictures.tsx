import { View } from "react-native";

import { useSession, useTabletSettings } from "../../../atoms/tabletAtoms";
import { BedtimeSteps, NextActivityPanel } from "../../next-activity";
import { getNextLockKind } from "../logic/nextLockKind";

/** The parent's pictures of what follows the coming break or bedtime, if there are any. */
export function HomePictures() {
  const session = useSession();
  const { nextActivityCards, bedtimeSteps } = useTabletSettings().schedule;
  const hasCards = getNextLockKind(session) === "break" && nextActivityCards.length > 0;
  const hasSteps = session.state === "bedtimeWarning" && bedtimeSteps.length > 0;

  if (!hasCards && !hasSteps) {
    return null;
  }
  return <View>{hasCards ? <NextActivityPanel /> : <BedtimeSteps />}</View>;
}
