import Joi from "joi";
import { atom } from "jotai";

import type { ServiceContext } from "../services/types";
import type { RecordDefinition } from "../storage/RecordStorage";

const TABLET_NOTICES = ["scheduleRejected", "sessionLost", "tabletRemoved"] as const;

/** Something that happened unattended, which the next parent to use the tablet is told. */
export type TabletNotice = (typeof TABLET_NOTICES)[number];

const tabletNoticesRecord: RecordDefinition<TabletNotice[]> = {
  key: "tabletNotices",
  version: 1,
  schema: Joi.array().items(Joi.valid(...TABLET_NOTICES)),
};

export const tabletNoticesAtom = atom<TabletNotice[]>([]);

export async function loadNotices({ records, store }: ServiceContext): Promise<void> {
  store.set(tabletNoticesAtom, (await records.readValue(tabletNoticesRecord)) ?? []);
}

export function saveNotices(context: ServiceContext, notices: TabletNotice[]): Promise<void> {
  context.store.set(tabletNoticesAtom, notices);
  return context.records.writeOrDefer(tabletNoticesRecord, notices);
}

export function addNotice(context: ServiceContext, notice: TabletNotice): Promise<void> {
  return saveNotices(context, [...new Set([...context.store.get(tabletNoticesAtom), notice])]);
}

export function removeNotice(context: ServiceContext, notice: TabletNotice): Promise<void> {
  const notices = context.store.get(tabletNoticesAtom);
  return saveNotices(
    context,
    notices.filter((existingNotice) => existingNotice !== notice),
  );
}
