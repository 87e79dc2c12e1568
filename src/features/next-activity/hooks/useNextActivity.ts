import Joi from "joi";
import { atom, useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";

import { createRecordAtom } from "../../../atoms/recordAtom";
import { useTabletSettings } from "../../../atoms/tabletAtoms";
import { logError } from "../../../core/async/logError";
import { sessionRecordAtom } from "../../../core/tablet/SessionStore";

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

/** The time of the latest resume, excluding clock corrections so that they do not change it. */
const resumedAtAtom = atom((get) => {
  const record = get(sessionRecordAtom);
  const createdAt = record?.session.lastResumeCreatedAt;
  return record && createdAt ? createdAt - record.clockCorrectionMs : null;
});

/** The parent's picture cards, and the one that the child chose for the coming or current break. */
export function useNextActivity() {
  const { t } = useTranslation(["child", "common"]);
  const cards = useTabletSettings().schedule.nextActivityCards;
  const resumedAt = useAtomValue(resumedAtAtom);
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
