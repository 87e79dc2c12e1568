const OFFSETS = [-1, 0, 1];

/** Finds `word` in a square grid of `letters` in row-major order, using only what a player sees. */
export function findWordRange(
  letters: string[],
  word: string,
): { startIndex: number; endIndex: number } {
  const gridSize = Math.sqrt(letters.length);
  for (let startIndex = 0; startIndex < letters.length; startIndex += 1) {
    for (const rowStep of OFFSETS) {
      for (const columnStep of OFFSETS) {
        const isMatch = [...word].every((letter, stepCount) => {
          const row = Math.floor(startIndex / gridSize) + rowStep * stepCount;
          const column = (startIndex % gridSize) + columnStep * stepCount;
          return column >= 0 && column < gridSize && letters[row * gridSize + column] === letter;
        });
        const endIndex = startIndex + (rowStep * gridSize + columnStep) * (word.length - 1);
        if (isMatch) return { startIndex, endIndex };
      }
    }
  }
  throw new Error(`word "${word}" is not in letters "${letters.join("")}"`);
}
