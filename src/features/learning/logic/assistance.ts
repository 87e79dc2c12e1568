export const HINT_MISS_COUNT = 2;
export const AUTO_SOLVE_MISS_COUNT = 5;

export type MoveResult = "none" | "correct" | "miss" | "hint" | "assisted";

/** The part of every puzzle's state that decides when the robot helps. */
export type AssistanceState = {
  /** Misses since the last solved move. */
  missCount: number;
  lastResult: MoveResult;
};

export const INITIAL_ASSISTANCE: AssistanceState = { missCount: 0, lastResult: "none" };

export function isHintVisible(state: AssistanceState): boolean {
  return state.missCount >= HINT_MISS_COUNT;
}

export function recordSuccess<State extends AssistanceState>(state: State): State {
  return { ...state, missCount: 0, lastResult: "correct" };
}

/** Shows a hint at HINT_MISS_COUNT and plays `solveMove` at AUTO_SOLVE_MISS_COUNT. */
export function recordMiss<State extends AssistanceState>(
  state: State,
  solveMove: (state: State) => State,
): State {
  const missCount = state.missCount + 1;
  if (missCount >= AUTO_SOLVE_MISS_COUNT) {
    return recordHelpRequest(state, solveMove);
  }
  return { ...state, missCount, lastResult: missCount >= HINT_MISS_COUNT ? "hint" : "miss" };
}

/** The first request shows the hint; a request while it is visible plays `solveMove`. */
export function recordHelpRequest<State extends AssistanceState>(
  state: State,
  solveMove: (state: State) => State,
): State {
  return isHintVisible(state)
    ? { ...solveMove(state), missCount: 0, lastResult: "assisted" }
    : { ...state, missCount: HINT_MISS_COUNT, lastResult: "hint" };
}
