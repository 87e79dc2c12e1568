import { DEMO_PIN } from "../../fakes/demoHousehold";
import type { MembershipState } from "../devServer";
import type { RunAction } from "./Preview";
import { getDemoHousehold, loadDemoHousehold, resetPreview, server } from "./previewActions";
import { usePolledValue } from "./usePolledValue";

const MEMBERSHIPS: Record<string, MembershipState> = {
  Trial: { plan: "trial", status: "active" },
  Active: { plan: "yearly", status: "active" },
  Expired: { plan: "yearly", status: "expired" },
};

type Props = { runAction: RunAction };

export function DemoSection({ runAction }: Props) {
  const household = usePolledValue("household", getDemoHousehold);
  return (
    <section>
      <h2>Demo household</h2>
      <div className="buttons">
        <button className="primary" onClick={() => runAction(() => loadDemoHousehold("paired"))}>
          Tablet and phone
        </button>
        <button onClick={() => runAction(() => loadDemoHousehold("single"))}>Tablet only</button>
        <button onClick={() => runAction(() => resetPreview())}>Reset</button>
      </div>
      {household ? (
        <dl>
          <dt>PIN</dt>
          <dd>{DEMO_PIN}</dd>
          <dt>E-mail</dt>
          <dd>{household.email}</dd>
          <dt>Membership</dt>
          <dd className="buttons compact">
            {Object.entries(MEMBERSHIPS).map(([label, state]) => (
              <button
                key={label}
                onClick={() => runAction(() => server.setMembership(household.householdId, state))}
              >
                {label}
              </button>
            ))}
          </dd>
        </dl>
      ) : (
        <p className="hint">
          Load a demo, then press “Next stop” to see a break. Or set up either device yourself:
          sign-in codes arrive in the inbox below.
        </p>
      )}
    </section>
  );
}
