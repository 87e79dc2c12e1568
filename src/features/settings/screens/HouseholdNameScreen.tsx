import { FormikProvider } from "formik";
import Joi from "joi";
import { useTranslation } from "react-i18next";

import { useHousehold, useRenameHouseholdMutation } from "../../../atoms/queries/family";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { TextField } from "../../../components/forms/TextField";
import { Page } from "../../../components/Page";
import { useShowSnackbar } from "../../../components/SnackbarHost";
import { NAME_SCHEMA } from "../../../core/forms/fieldSchemas";
import { useSchemaForm } from "../../../core/forms/useSchemaForm";

type Props = { householdId: string; onBack: () => void };

const NAME_FORM_SCHEMA = Joi.object({ name: NAME_SCHEMA });

export function HouseholdNameScreen({ householdId, onBack }: Props) {
  const { t } = useTranslation(["settings", "common"]);
  const showSnackbar = useShowSnackbar();
  const renaming = useRenameHouseholdMutation(householdId);
  const form = useSchemaForm({
    schema: NAME_FORM_SCHEMA,
    initialValues: { name: useHousehold(householdId)?.name ?? "" },
    onSubmit: ({ name }) => renaming.mutate(name, { onSuccess: handleSaved }),
  });

  function handleSaved() {
    showSnackbar(t("account.householdNameSaved"));
    onBack();
  }

  return (
    <FormikProvider value={form}>
      <Page title={t("account.householdName")} onBack={onBack}>
        <TextField
          name="name"
          label={t("account.nameLabel")}
          hint={t("account.nameHint")}
          autoCapitalize="words"
          autoFocus
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
        <ErrorNotice error={renaming.error} />
        <Button
          label={t("common:actions.save")}
          isLoading={renaming.isPending}
          onPress={form.submitForm}
        />
      </Page>
    </FormikProvider>
  );
}
