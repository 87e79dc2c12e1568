import type { components } from "./schema";

export type ApiSchemas = components["schemas"];

export type ApiActivityEntry = ApiSchemas["ActivityEntry"];
export type ApiCommand = ApiSchemas["Command"];
export type ChildSchedule = ApiSchemas["Schedule"];
export type LearningEvent = ApiSchemas["LearningEvent"];
export type Membership = ApiSchemas["Membership"];
export type TabletConfig = ApiSchemas["TabletConfig"];
export type TabletCredentials = ApiSchemas["TabletCredentials"];
