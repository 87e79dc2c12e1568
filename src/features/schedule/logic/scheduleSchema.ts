import Joi from "joi";

import type { ChildSchedule } from "../../../core/api/types";
import { createIntegerSchema } from "../../../core/forms/fieldSchemas";
import { hasSuitableLesson } from "../../../core/lessons";
import type { PracticeType } from "../../../models/lesson";

export const MINUTE_LIMITS = {
  playMinutes: { min: 10, max: 120 },
  headsUpMinutes: { min: 2, max: 15 },
  breakMinutes: { min: 3, max: 30 },
};

export const MAX_ITEM_COUNTS = { nextActivityCards: 6, bedtimeSteps: 4 };

export type MinuteFieldName = keyof typeof MINUTE_LIMITS;

export type Rhythm = Pick<ChildSchedule, MinuteFieldName>;

export function isMinuteField(fieldName: string): fieldName is MinuteFieldName {
  return fieldName in MINUTE_LIMITS;
}

function createMinuteSchema(fieldName: MinuteFieldName): Joi.NumberSchema {
  return createIntegerSchema(MINUTE_LIMITS[fieldName].min, MINUTE_LIMITS[fieldName].max);
}

const RHYTHM_SCHEMA = Joi.object({
  playMinutes: createMinuteSchema("playMinutes"),
  breakMinutes: createMinuteSchema("breakMinutes"),
  headsUpMinutes: createMinuteSchema("headsUpMinutes").when("playMinutes", {
    is: createMinuteSchema("playMinutes"),
    then: Joi.number().less(Joi.ref("playMinutes")),
  }),
});

export function isRhythmValid(rhythm: Rhythm): boolean {
  return RHYTHM_SCHEMA.validate(rhythm, { allowUnknown: true }).error === undefined;
}

/** Covers the fields whose controls can hold an invalid value. */
export function createScheduleSchema(age: number): Joi.ObjectSchema {
  return RHYTHM_SCHEMA.keys({
    learningOn: Joi.boolean(),
    activityTypes: Joi.array().when("learningOn", {
      is: true,
      then: Joi.array()
        .min(1)
        .custom((types: PracticeType[], helpers) =>
          hasSuitableLesson(age, types) ? types : helpers.error("any.invalid"),
        ),
    }),
  });
}
