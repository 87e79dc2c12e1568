import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";

import { Button } from "../../../../components/Button";
import { MutedText } from "../../../../components/ColoredText";
import { ErrorNotice } from "../../../../components/ErrorNotice";
import { TextField } from "../../../../components/forms/TextField";
import { Hero } from "../../../../components/Hero";
import { EMPTY_CHILD_VALUES, useChildForm } from "../../hooks/useChildForm";
import { useCreateFamily } from "../../hooks/useCreateFamily";
import { ChildFields } from "../ChildFields";
import { SetupPage } from "../SetupPage";
import { SignOutButton } from "../SignOutButton";

type Props = { hasHousehold: boolean };

export function FamilyStep({ hasHousehold }: Props) {
  const { t } = useTranslation(["setup", "common"]);
  const creation = useCreateFamily();
  const form = useChildForm(
    { ...EMPTY_CHILD_VALUES, householdName: t("family.householdDefault") as string },
    creation.mutate,
  );

  return (
    <FormikProvider value={form}>
      <SetupPage
        stepNumber={1}
        hero={<Hero title={t("family.title")} />}
        footer={
          <>
            <ErrorNotice error={creation.error} />
            <Button
              label={t("common:actions.continue")}
              isLoading={creation.isPending}
              onPress={form.submitForm}
            />
          </>
        }
      >
        <ChildFields />
        {!hasHousehold && (
          <>
            <TextField name="householdName" label={t("family.householdLabel")} selectTextOnFocus />
            <MutedText variant="bodySmall">{t("family.inviteHint")}</MutedText>
          </>
        )}
        <SignOutButton />
      </SetupPage>
    </FormikProvider>
  );
}
