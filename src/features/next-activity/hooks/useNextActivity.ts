import Joi from "joi";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";

import { createRecordAtom } from "../../../atoms/recordAtom";
import { useSession, useTabletSettings } from "../../../atoms/tabletAtoms";
import { logError } from "../../../core/async/logError";

/** `resumedAt` identifies the cycle, so a choice lapses at the next resume. */
type Choice = { card: string | null; resumedAt: number | null };

const choiceAtom = createRecordAtom<Choice>(
  {
    key: "nextActivityChoice",
    version: 1,
    schema: Joi.object({
      card: Joi.string().allow(null).required(),
      resumedAt: Joi.number().allow(null).required(),
    }),
  },
  { card: null, resumedAt: null },
);

/** The parent's picture cards, and the one that the child chose for the coming or current break. */
export function useNextActivity() {
  const { t } = useTranslation(["child", "common"]);
  const cards = useTabletSettings().schedule.nextActivityCards;
  const resumedAt = useSession().lastResumeCreatedAt;
  const [choice, saveChoice] = useAtom(choiceAtom);
  const chosenCard = cards.find((card) => card === choice?.card && choice.resumedAt === resumedAt);
  const activityName = chosenCard && t(`common:pictures.${chosenCard}`).toLowerCase();

  return {
    cards,
    chosenCard,
    activityName,
    summary: activityName && t("nextActivity.summary", { activity: activityName }),
    chooseCard: (card: string | null) => saveChoice({ card, resumedAt }).catch(logError),
  };
}
