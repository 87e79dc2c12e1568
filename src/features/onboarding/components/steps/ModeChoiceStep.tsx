import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useTheme } from "styled-components/native";

import { useRegisterTabletMutation } from "../../../../atoms/queries/children";
import { useServices } from "../../../../atoms/serviceAtoms";
import { Button } from "../../../../components/Button";
import { Hero } from "../../../../components/Hero";
import { ListGroup } from "../../../../components/ListGroup";
import { ListRow } from "../../../../components/ListRow";
import { Column } from "../../../../components/Stack";
import type { ApiSchemas } from "../../../../core/api/types";
import { logError } from "../../../../core/async/logError";
import { TabletAssignmentFeedback } from "../../../pairing";
import { SetupPage } from "../SetupPage";
import { SignOutButton } from "../SignOutButton";

export type ModeChoiceCallbacks = {
  onChooseChild: () => void;
  onEditChild: (childId: string) => void;
  onShowCode: () => void;
  onEnterCode: () => void;
};

type Props = ModeChoiceCallbacks & { allChildren: ApiSchemas["Child"][] };

export function ModeChoiceStep(props: Props) {
  const { allChildren, onChooseChild, onEditChild, onShowCode, onEnterCode } = props;
  const { t } = useTranslation("setup");
  const { colors } = useTheme();
  const { account } = useServices();
  const registration = useRegisterTabletMutation();
  const hasAnyTablet = allChildren.some(({ tablet }) => tablet !== null);
  // With one child and no tablet, there is no need to ask whose tablet this is.
  const impliedChild = allChildren.length === 1 && !hasAnyTablet ? allChildren[0] : undefined;

  function chooseSingleMode() {
    if (impliedChild) {
      registration.mutate({ childId: impliedChild.id, replaceTablet: false });
    } else {
      onChooseChild();
    }
  }

  function chooseOwnPhone() {
    if (hasAnyTablet) {
      account.markAsOwnDevice().catch(logError);
    } else {
      onEnterCode();
    }
  }

  return (
    <SetupPage stepNumber={2} hero={<Hero title={t("mode.title")} pose="think" />}>
      <TabletAssignmentFeedback nickname={allChildren[0]!.nickname} mutation={registration} />
      <ListGroup title={t("mode.tabletGroup")}>
        <ListRow
          icon="tablet"
          title={t("mode.singleTitle")}
          description={t("mode.singleDescription")}
          trailing={registration.isPending ? <ActivityIndicator color={colors.primary} /> : null}
          isDisabled={registration.isPending}
          onPress={chooseSingleMode}
        />
        <ListRow
          icon="cellphone-link"
          title={t("mode.pairedTitle")}
          description={t("mode.pairedDescription")}
          isDisabled={registration.isPending}
          onPress={onShowCode}
        />
      </ListGroup>
      <ListGroup title={t("mode.phoneGroup")}>
        <ListRow
          icon="cellphone"
          tone="break"
          title={t("mode.phoneTitle")}
          description={t("mode.phoneDescription")}
          isDisabled={registration.isPending}
          onPress={chooseOwnPhone}
        />
      </ListGroup>
      <Column $gap="xs">
        {impliedChild && (
          <Button
            variant="text"
            label={t("mode.editChild", { nickname: impliedChild.nickname })}
            onPress={() => onEditChild(impliedChild.id)}
          />
        )}
        <SignOutButton />
      </Column>
    </SetupPage>
  );
}
