import { useSelectedChild } from "../../../atoms/useSelectedChild";
import { MembershipPage } from "../components/MembershipPage";

type Props = { onBack: () => void };

/** The selected household's membership. Its route exists only while there is a household. */
export function MembershipScreen({ onBack }: Props) {
  const { household, role } = useSelectedChild();

  return (
    household && (
      <MembershipPage
        householdId={household.id}
        membership={household.membership}
        role={role}
        onBack={onBack}
      />
    )
  );
}
