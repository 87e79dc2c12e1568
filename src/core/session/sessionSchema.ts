import { tzOffset } from "@date-fns/tz";
import Joi from "joi";

import { WALL_TIME_PATTERN } from "../time/wallTime";
import { WEEKDAYS } from "./constants";
import type { PlayInterval, Schedule, Session, TimeRequest } from "./types";

const instantSchema = Joi.number();
const optionalInstantSchema = instantSchema.allow(null);
const minutesSchema = Joi.number().integer().positive();
const wallTimeSchema = Joi.string().pattern(WALL_TIME_PATTERN);

const timeZoneSchema = Joi.string().custom((timeZone: string, helpers) =>
  Number.isNaN(tzOffset(timeZone, new Date(0))) ? helpers.error("any.invalid") : timeZone,
);

const scheduleSchema = Joi.object<Schedule>({
  playMinutes: minutesSchema,
  breakMinutes: minutesSchema,
  headsUpMinutes: minutesSchema,
  bedtimes: Joi.object(
    Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, wallTimeSchema.allow(null)])),
  ),
  timeZone: timeZoneSchema,
  timeRequestsOn: Joi.boolean().optional(),
});

const intervalSchema = Joi.object<PlayInterval>({
  startedAt: instantSchema,
  endsAt: instantSchema,
  headsUpMinutes: minutesSchema,
  isBreakSkipped: Joi.boolean(),
});

const lockSchema = Joi.alternatives(
  Joi.object({ kind: Joi.valid("break"), startedAt: instantSchema, endsAt: instantSchema }),
  Joi.object({ kind: Joi.valid("bedtime"), startedAt: instantSchema }),
);

const timeRequestSchema = Joi.object<TimeRequest>({
  id: Joi.string(),
  requestedAt: instantSchema,
  status: Joi.valid("pending", "approved", "declined", "unanswered"),
});

/** Validates a stored or reported `Session`. */
export const sessionSchema: Joi.ObjectSchema<Session> = Joi.object<Session>({
  state: Joi.when("lock", {
    is: null,
    then: Joi.valid("playing", "headsUp", "finalWarning", "bedtimeWarning"),
    otherwise: Joi.valid("onBreak", "breakOver", "bedtime"),
  }),
  stateEndsAt: optionalInstantSchema,
  adjustMinutes: Joi.number().integer().min(0),
  updatedAt: instantSchema,
  schedule: scheduleSchema,
  isScreenOn: Joi.boolean(),
  bedtimeAt: optionalInstantSchema,
  areBreaksPaused: Joi.boolean(),
  timeRequest: timeRequestSchema.allow(null),
  interval: intervalSchema,
  lock: lockSchema.allow(null),
  breaksPausedUntil: optionalInstantSchema,
  idleSince: optionalInstantSchema,
  lastResumeCreatedAt: optionalInstantSchema,
}).prefs({ presence: "required", convert: false });
