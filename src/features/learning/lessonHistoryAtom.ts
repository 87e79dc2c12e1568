import Joi from "joi";

import { createRecordAtom } from "../../atoms/recordAtom";

/** The ids of the lessons started on this tablet, oldest first. */
export const lessonHistoryAtom = createRecordAtom<string[]>(
  { key: "lessonHistory", version: 1, schema: Joi.array().items(Joi.string()) },
  [],
);
