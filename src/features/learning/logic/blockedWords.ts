/**
 * Profanity, slurs, sexual terms, violence and insults that a word search must not spell. Matching
 * is by substring, so a stem also blocks its inflections and compounds.
 */
const BLOCKED_WORDS = `
  ANAL ANUS ARSE ASS BALLS BASTARD BITCH BLOODY BOLLOCK BONER BOOB BUGGER BUM BUTT CHINK CLIT COCK
  COON CRAP CUM CUNT DAGO DAMN DEAD DICK DIE DIK DILDO DUMB DYKE FAG FANNY FART FAT FCK FUC FUK FUQ
  GAY GIMP GOOK GUN GYPO HATE HELL HITLER HOMO HORNY IDIOT JAP JERK JEW JIZ KIKE KILL KKK KNOB KYS
  LESBO LOSER MILF MINGE MONG MORON MURDER NAZI NEGRO NIG NONCE NUDE ORGY PAEDO PAKI PEDO PENIS PERV
  PIKEY PIMP PISS POO PORN PRICK PUBE PUSSY QUEER RAPE RETARD SEMEN SEX SHAG SHIT SLAG SLUT SPAZ
  SPERM SPIC STFU STUPID SUCK TARD TIT TOSSER TRANNY TURD TWAT UGLY VAG WANK WHORE WILLY WOG WOP WTF
  XXX
`
  .trim()
  .split(/\s+/);

const BLOCKED_PATTERN = new RegExp(BLOCKED_WORDS.join("|"));

export function reverseText(text: string): string {
  return [...text].reverse().join("");
}

/** Checks upper-case `text` in both reading directions. */
export function containsBlockedWord(text: string): boolean {
  return BLOCKED_PATTERN.test(text) || BLOCKED_PATTERN.test(reverseText(text));
}
