import { createSerialQueue } from "./serialQueue";

/**
 * Wraps `task` so that runs never overlap. Calls made during a run share one further run, so the
 * returned promise always covers a run that started after the call.
 */
export function createCoalescedTask(task: () => Promise<void>): () => Promise<void> {
  const enqueue = createSerialQueue();
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= enqueue(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
