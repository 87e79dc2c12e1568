import { FormikProvider } from "formik";
import Joi from "joi";
import { useTranslation } from "react-i18next";

import { useCreateInviteMutation } from "../../../atoms/queries/family";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { TextField } from "../../../components/forms/TextField";
import { useShowSnackbar } from "../../../components/SnackbarHost";
import { EMAIL_SCHEMA } from "../../../core/forms/fieldSchemas";
import { useSchemaForm } from "../../../core/forms/useSchemaForm";

type Props = { householdId: string };

const INVITE_FORM_SCHEMA = Joi.object({ email: EMAIL_SCHEMA });

export function InviteForm({ householdId }: Props) {
  const { t } = useTranslation("family");
  const showSnackbar = useShowSnackbar();
  const creation = useCreateInviteMutation(householdId);
  const form = useSchemaForm({
    schema: INVITE_FORM_SCHEMA,
    initialValues: { email: "" },
    onSubmit: ({ email }, { resetForm }) =>
      creation.mutate(email, {
        onSuccess: ({ status }) => {
          resetForm();
          showSnackbar(t(status === "failed" ? "invite.notSent" : "invite.sent", { email }));
        },
      }),
  });

  return (
    <FormikProvider value={form}>
      <TextField
        name="email"
        label={t("invite.emailLabel")}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <ErrorNotice error={creation.error} />
      <Button
        icon="send"
        label={t("invite.submit")}
        isLoading={creation.isPending}
        onPress={form.submitForm}
      />
    </FormikProvider>
  );
}
