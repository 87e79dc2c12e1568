/** Returns a number in [0, 1), as `Math.random` does. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A Park-Miller generator. Equal values of `seed`, a non-negative integer, give equal sequences. */
export function createRandom(seed: number): Random {
  let state = ((seed % (MODULUS - 1)) + 1) * MULTIPLIER;
  return () => {
    state = ((state % MODULUS) * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

export function createSeed(): number {
  return Math.floor(Math.random() * MODULUS);
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
