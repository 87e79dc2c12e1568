/** @jest-environment node */
import { readFileSync } from "node:fs";

import { parse } from "yaml";

import { WALL_TIME_PATTERN } from "../../../src/core/time/wallTime";
import {
  BEDTIME_STEPS,
  NEXT_ACTIVITY_CARDS,
} from "../../../src/features/schedule/logic/pictureOptions";
import {
  MAX_ITEM_COUNTS,
  MINUTE_LIMITS,
} from "../../../src/features/schedule/logic/scheduleSchema";
import { PRACTICE_TYPES } from "../../../src/models/lesson";

const { schemas } = parse(readFileSync("server/openapi.yaml", "utf8")).components;

describe("the schedule form and server/openapi.yaml", () => {
  it.each(Object.entries(MINUTE_LIMITS))("have the same range for %s", (fieldName, limits) => {
    expect(schemas.Schedule.properties[fieldName]).toMatchObject({
      minimum: limits.min,
      maximum: limits.max,
    });
  });

  it.each(Object.entries(MAX_ITEM_COUNTS))("have the same maximum for %s", (fieldName, count) => {
    expect(schemas.Schedule.properties[fieldName].maxItems).toBe(count);
  });

  it.each([
    ["ActivityType", PRACTICE_TYPES],
    ["NextActivityCard", NEXT_ACTIVITY_CARDS],
    ["BedtimeStep", BEDTIME_STEPS],
  ])("have the same values of %s", (schemaName, values) => {
    expect(schemas[schemaName].enum).toEqual(values);
  });

  it("have the same bedtime format", () => {
    expect(schemas.Bedtimes.properties.monday.pattern).toBe(WALL_TIME_PATTERN.source);
  });
});
