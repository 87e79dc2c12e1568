const WORD_COLORS = ["#B4E5D6", "#D3D2FB", "#BFE3F4", "#F9D5E5", "#DCEBB2"] as const;

/** Returns the colour that links a found word in the grid to its entry in the word list. */
export function getWordColor(foundIndex: number): string {
  return WORD_COLORS[foundIndex % WORD_COLORS.length] ?? WORD_COLORS[0];
}
