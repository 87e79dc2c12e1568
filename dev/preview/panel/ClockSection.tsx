import { millisecondsInMinute } from "date-fns/constants";
import { format } from "date-fns/format";

import type { RunAction } from "./Preview";
import { advanceToTransition, clock } from "./previewActions";
import { usePolledValue } from "./usePolledValue";

const STEP_MINUTES = { "+1 min": 1, "+5 min": 5, "+1 h": 60, "+12 h": 720 };

type Props = { runAction: RunAction };

export function ClockSection({ runAction }: Props) {
  const nowMs = usePolledValue("now", () => clock.getNowMs(), 1000);
  return (
    <section>
      <h2>Clock</h2>
      {nowMs !== undefined && (
        <p className="time">
          {format(nowMs, "HH:mm:ss")} <span>{format(nowMs, "EEEE d MMMM")}</span>
        </p>
      )}
      <div className="buttons">
        <button className="primary" onClick={() => runAction(() => advanceToTransition("lock"))}>
          Next stop
        </button>
        <button onClick={() => runAction(() => advanceToTransition())}>Next warning or stop</button>
      </div>
      <div className="buttons">
        {Object.entries(STEP_MINUTES).map(([label, minutes]) => (
          <button
            key={label}
            onClick={() => runAction(() => clock.advance(minutes * millisecondsInMinute))}
          >
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
