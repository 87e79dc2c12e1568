const INVITE_LINK_PATTERN = /^lullwing:\/\/invite\/([\w-]{1,200})\/?(?:[?#].*)?$/i;

/** The token of `lullwing://invite/<token>`, or null for any other address. */
export function parseInviteToken(url: string | null): string | null {
  return url?.match(INVITE_LINK_PATTERN)?.[1] ?? null;
}
