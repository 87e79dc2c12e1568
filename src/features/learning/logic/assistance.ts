export const HINT_ATTEMPT_COUNT = 2;
export const AUTO_SOLVE_ATTEMPT_COUNT = 5;

export type MoveResult = "none" | "correct" | "miss" | "hint" | "assisted";

/** The part of every puzzle's state that decides when the robot helps. */
export type AssistanceState = {
  /** Failed attempts since the last solved move. */
  failedAttemptCount: number;
  lastResult: MoveResult;
};

export const INITIAL_ASSISTANCE: AssistanceState = { failedAttemptCount: 0, lastResult: "none" };

export function isHintVisible(state: AssistanceState): boolean {
  return state.failedAttemptCount >= HINT_ATTEMPT_COUNT;
}

export function recordSuccess<State extends AssistanceState>(state: State): State {
  return { ...state, failedAttemptCount: 0, lastResult: "correct" };
}

/** Shows a hint at HINT_ATTEMPT_COUNT and plays `solveMove` at AUTO_SOLVE_ATTEMPT_COUNT. */
export function recordFailedAttempt<State extends AssistanceState>(
  state: State,
  solveMove: (state: State) => State,
): State {
  const failedAttemptCount = state.failedAttemptCount + 1;
  if (failedAttemptCount >= AUTO_SOLVE_ATTEMPT_COUNT) {
    return recordHelpRequest(state, solveMove);
  }
  return {
    ...state,
    failedAttemptCount,
    lastResult: failedAttemptCount >= HINT_ATTEMPT_COUNT ? "hint" : "miss",
  };
}

/** The first request shows the hint; a request while it is visible plays `solveMove`. */
export function recordHelpRequest<State extends AssistanceState>(
  state: State,
  solveMove: (state: State) => State,
): State {
  return isHintVisible(state)
    ? { ...solveMove(state), failedAttemptCount: 0, lastResult: "assisted" }
    : { ...state, failedAttemptCount: HINT_ATTEMPT_COUNT, lastResult: "hint" };
}
