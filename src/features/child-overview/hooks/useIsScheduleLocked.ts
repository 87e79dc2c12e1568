import { useSelectedChild } from "../../../atoms/useSelectedChild";

/** True on a co-parent's phone while the household has no active membership. */
export function useIsScheduleLocked(): boolean {
  const { household, isLocal, role } = useSelectedChild();
  return role === "coparent" && !household?.membership.isActive && !isLocal;
}
