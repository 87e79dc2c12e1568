import { FormikProvider } from "formik";
import Joi from "joi";
import { useTranslation } from "react-i18next";

import { useRequestCodeMutation } from "../../../atoms/queries/signIn";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { TextField } from "../../../components/forms/TextField";
import { EMAIL_SCHEMA } from "../../../core/forms/fieldSchemas";
import { useSchemaForm } from "../../../core/forms/useSchemaForm";

type Props = {
  initialEmail: string;
  onCodeSent: (email: string) => void;
  /** For a code from an earlier attempt, which a relock or a restart interrupted. */
  onUseExistingCode: (email: string) => void;
};

const EMAIL_FORM_SCHEMA = Joi.object({ email: EMAIL_SCHEMA });

export function EmailForm({ initialEmail, onCodeSent, onUseExistingCode }: Props) {
  const { t } = useTranslation(["setup", "common"]);
  const codeRequest = useRequestCodeMutation();
  const form = useSchemaForm({
    schema: EMAIL_FORM_SCHEMA,
    initialValues: { email: initialEmail },
    onSubmit: ({ email }) => codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) }),
  });

  async function continueWithExistingCode() {
    const errors = await form.setFieldTouched("email");
    if (!errors?.email) {
      onUseExistingCode(Joi.attempt(form.values.email, EMAIL_SCHEMA));
    }
  }

  return (
    <FormikProvider value={form}>
      <TextField
        name="email"
        label={t("signIn.emailLabel")}
        hint={t("signIn.emailHint")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <ErrorNotice error={codeRequest.error} />
      <Button
        label={codeRequest.isError ? t("common:actions.retry") : t("signIn.sendCode")}
        isLoading={codeRequest.isPending}
        onPress={form.submitForm}
      />
      <Button
        variant="text"
        label={t("signIn.useExistingCode")}
        isDisabled={codeRequest.isPending}
        onPress={continueWithExistingCode}
      />
    </FormikProvider>
  );
}
