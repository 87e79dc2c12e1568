import { atom } from "jotai";

type PendingInvite = {
  token: string;
  /** The address of a sign-in code that was sent and not entered yet. */
  codeRecipient?: string;
  /** True once a tablet has accepted the invite and only its confirmation is showing. */
  isAccepted?: boolean;
};

/** The invite that a link has opened. It outlives its screen, which a tablet's relock unmounts. */
export const pendingInviteAtom = atom<PendingInvite | null>(null);

export const updatePendingInviteAtom = atom(null, (_get, set, changes: Partial<PendingInvite>) =>
  set(pendingInviteAtom, (invite) => invite && { ...invite, ...changes }),
);
