import { Page } from "../../../src/components/Page";
import type { ChildSchedule } from "../../../src/core/api/types";
import { ScheduleForm } from "../../../src/features/schedule";
import { buildChildSchedule, CHILD_ID } from "../../support/builders";
import { renderOnDevice } from "../../support/renderOnDevice";
import { startNewDevice } from "../../support/TestDevice";

type Options = { schedule?: Partial<ChildSchedule>; age?: number; uses24HourClock?: boolean };

/** Returns the `onSubmit` mock. */
export async function renderScheduleForm({
  schedule,
  age = 6,
  uses24HourClock = false,
}: Options = {}) {
  const device = await startNewDevice();
  Object.assign(device.dependencies, { uses24HourClock });
  const onSubmit = jest.fn();
  await renderOnDevice(
    device,
    <ScheduleForm
      childId={CHILD_ID}
      savedSchedule={buildChildSchedule(schedule)}
      age={age}
      submitLabel="Start"
      onSubmit={onSubmit}
      renderPage={(pageProps) => <Page {...pageProps} />}
    />,
  );
  return onSubmit;
}
