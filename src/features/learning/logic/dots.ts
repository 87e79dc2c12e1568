import {
  type AssistanceState,
  INITIAL_ASSISTANCE,
  recordFailedAttempt,
  recordHelpRequest,
  recordSuccess,
} from "./assistance";

export type DotsState = AssistanceState & {
  dotCount: number;
  /** Dots reached so far. The outline closes on the first dot, so this ends at `dotCount` + 1. */
  visitCount: number;
};

export type DotsAction =
  /** `visitIndex` identifies the move, so a gesture that reports it twice advances once. */
  { type: "visitDot"; visitIndex: number } | { type: "miss" } | { type: "requestHelp" };

export function createDots(dotCount: number): DotsState {
  return { ...INITIAL_ASSISTANCE, dotCount, visitCount: 0 };
}

export function isOutlineClosed({ visitCount, dotCount }: DotsState): boolean {
  return visitCount > dotCount;
}

export function getNextDotIndex({ visitCount, dotCount }: DotsState): number {
  return visitCount % dotCount;
}

function visitNextDot(state: DotsState): DotsState {
  return { ...state, visitCount: state.visitCount + 1 };
}

export function reduceDots(state: DotsState, action: DotsAction): DotsState {
  if (isOutlineClosed(state)) return state;
  switch (action.type) {
    case "visitDot":
      return action.visitIndex === state.visitCount ? recordSuccess(visitNextDot(state)) : state;
    case "miss":
      return recordFailedAttempt(state, visitNextDot);
    case "requestHelp":
      return recordHelpRequest(state, visitNextDot);
  }
}
