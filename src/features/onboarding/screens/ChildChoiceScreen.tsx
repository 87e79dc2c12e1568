import { useTranslation } from "react-i18next";

import { useRegisterTabletMutation } from "../../../atoms/queries/children";
import { Button } from "../../../components/Button";
import { ChildrenBoundary } from "../../../components/ChildrenBoundary";
import { Hero } from "../../../components/Hero";
import { ChildRadioGroup, TabletAssignmentFeedback } from "../../pairing";
import { SetupPage } from "../components/SetupPage";

type Props = {
  selectedChildId?: string;
  onSelectChild: (childId: string) => void;
  onAddChild: (householdId: string) => void;
  onBack: () => void;
};

/** Registers this device as the tablet of one of the account's children. */
export function ChildChoiceScreen({ selectedChildId, onSelectChild, onAddChild, onBack }: Props) {
  const { t } = useTranslation(["setup", "common"]);
  const registration = useRegisterTabletMutation();
  const title = t("childChoice.title");

  return (
    <ChildrenBoundary
      childId={selectedChildId}
      title={title}
      onBack={onBack}
      renderScreen={(child, allChildren) => (
        <SetupPage
          stepNumber={2}
          hero={<Hero title={title} pose="think" />}
          onBack={onBack}
          footer={
            <Button
              label={t("common:actions.continue")}
              isLoading={registration.isPending}
              onPress={() => registration.mutate({ childId: child.id, replaceTablet: false })}
            />
          }
        >
          <TabletAssignmentFeedback nickname={child.nickname} mutation={registration} />
          <ChildRadioGroup options={allChildren} selectedId={child.id} onSelect={onSelectChild} />
          <Button
            variant="text"
            icon="plus"
            label={t("childChoice.addChild")}
            onPress={() => onAddChild(child.householdId)}
          />
        </SetupPage>
      )}
    />
  );
}
