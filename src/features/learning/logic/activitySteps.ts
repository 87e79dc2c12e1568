export const ACTIVITY_STEPS = ["tip", "practice", "question", "wrapUp"] as const;
export type ActivityStep = (typeof ACTIVITY_STEPS)[number];
