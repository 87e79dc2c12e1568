import type { ReactNode } from "react";

import { useHousehold } from "../../../atoms/queries/family";
import { MembershipPage } from "./MembershipPage";

type Props = {
  householdId: string;
  onBack: () => void;
  /** Adds a button that goes on without a membership. */
  onSkip?: () => void;
  children: ReactNode;
};

/** Shows the offer instead of `children` until the household has an active membership. */
export function MembershipGate({ children, ...pageProps }: Props) {
  const household = useHousehold(pageProps.householdId);

  // Without the account the membership is unknown; the server refuses a paid request anyway.
  if (!household || household.membership.isActive) {
    return children;
  }
  return <MembershipPage {...pageProps} membership={household.membership} role={household.role} />;
}
