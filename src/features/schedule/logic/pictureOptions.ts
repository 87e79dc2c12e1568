import type { ApiSchemas } from "../../../core/api/types";

export const NEXT_ACTIVITY_CARDS: readonly ApiSchemas["NextActivityCard"][] = [
  "snack",
  "drink",
  "blocks",
  "outside",
  "story",
  "drawing",
  "music",
  "cuddle",
  "ball",
  "pet",
];

export const BEDTIME_STEPS: readonly ApiSchemas["BedtimeStep"][] = [
  "bath",
  "toilet",
  "teeth",
  "pyjamas",
  "story",
  "song",
  "cuddle",
  "lightsOut",
];
