import { FormikProvider } from "formik";
import Joi from "joi";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { useClaimPairingMutation } from "../../../atoms/queries/pairings";
import { Button } from "../../../components/Button";
import { CodeField } from "../../../components/forms/CodeField";
import { Hero } from "../../../components/Hero";
import { Page } from "../../../components/Page";
import type { ApiSchemas } from "../../../core/api/types";
import { useSchemaForm } from "../../../core/forms/useSchemaForm";
import { ChildRadioGroup } from "./ChildRadioGroup";
import { InstructionCard } from "./InstructionCard";
import { TabletAssignmentFeedback } from "./TabletAssignmentFeedback";

type Props = {
  child: ApiSchemas["Child"];
  allChildren: ApiSchemas["Child"][];
  onSelectChild: (childId: string) => void;
  onBack: () => void;
  onDone: () => void;
  onSkip?: () => void;
};

const CODE_LENGTH = 6;
const CLAIM_FORM_SCHEMA = Joi.object({ code: Joi.string().length(CODE_LENGTH).required() });

export function PairingClaimPage(props: Props) {
  const { child, allChildren, onSelectChild, onBack, onDone, onSkip } = props;
  const { t } = useTranslation(["pairing", "common"]);
  const { nickname } = child;
  const claim = useClaimPairingMutation();
  const form = useSchemaForm({
    schema: CLAIM_FORM_SCHEMA,
    initialValues: { code: "" },
    onSubmit: ({ code }) => claim.mutate({ code, childId: child.id, replaceTablet: false }),
  });

  if (claim.isSuccess) {
    const title = t("entry.pairedTitle", { nickname: claim.data.nickname });
    return (
      <Page
        hero={<Hero isLarge pose="cheer" title={title} message={t("entry.pairedMessage")} />}
        footer={<Button label={t("common:actions.done")} onPress={onDone} />}
      />
    );
  }
  return (
    <FormikProvider value={form}>
      <Page
        hero={<Hero title={t("entry.title")} pose="idle" />}
        onBack={onBack}
        footer={
          <>
            <Button
              label={t("entry.submit", { nickname })}
              isLoading={claim.isPending}
              onPress={form.submitForm}
            />
            {onSkip && <Button variant="text" label={t("entry.later")} onPress={onSkip} />}
          </>
        }
      >
        <CodeField
          name="code"
          label={t("entry.codeLabel")}
          length={CODE_LENGTH}
          isAlphanumeric
          returnKeyType="done"
          onSubmitEditing={allChildren.length === 1 ? form.submitForm : undefined}
        />
        <TabletAssignmentFeedback nickname={nickname} mutation={claim} />
        {allChildren.length > 1 && (
          <>
            <Text variant="titleSmall">{t("childChoice.label")}</Text>
            <ChildRadioGroup options={allChildren} selectedId={child.id} onSelect={onSelectChild} />
          </>
        )}
        <InstructionCard
          title={t("entry.instructionsTitle")}
          instructions={[t("entry.instructions.open"), t("entry.instructions.read")]}
        />
      </Page>
    </FormikProvider>
  );
}
