/** Joins texts for speech. A full stop after each unpunctuated text makes the voice pause. */
export function joinSentences(texts: readonly string[]): string {
  return texts.map((text) => (/[.!?]$/.test(text) ? text : `${text}.`)).join(" ");
}
