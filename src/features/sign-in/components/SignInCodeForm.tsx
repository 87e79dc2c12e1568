import { FormikProvider } from "formik";
import Joi from "joi";
import { useTranslation } from "react-i18next";

import { useRequestCodeMutation, useVerifyCodeMutation } from "../../../atoms/queries/signIn";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { CodeField } from "../../../components/forms/CodeField";
import { useAutoSubmit } from "../../../components/forms/useAutoSubmit";
import { Notice } from "../../../components/Notice";
import { Column } from "../../../components/Stack";
import type { ParentCredentials } from "../../../core/account/ParentAccount";
import { createDigitCodeSchema } from "../../../core/forms/fieldSchemas";
import { useSchemaForm } from "../../../core/forms/useSchemaForm";

export type CodeSource = "sent" | "existing";

type Props = {
  email: string;
  codeSource: CodeSource;
  onSignedIn: (credentials: ParentCredentials) => Promise<void>;
  onChangeEmail: () => void;
};

const CODE_LENGTH = 6;
const CODE_FORM_SCHEMA = Joi.object({ code: createDigitCodeSchema(CODE_LENGTH) });

export function SignInCodeForm({ email, codeSource, onSignedIn, onChangeEmail }: Props) {
  const { t } = useTranslation("setup");
  const codeRequest = useRequestCodeMutation();
  const verification = useVerifyCodeMutation(onSignedIn);
  const form = useSchemaForm({
    schema: CODE_FORM_SCHEMA,
    initialValues: { code: "" },
    onSubmit: ({ code }) => verification.mutate({ email, code }),
  });
  useAutoSubmit(form.values.code, CODE_LENGTH, form.submitForm);

  function requestNewCode() {
    form.resetForm();
    verification.reset();
    codeRequest.mutate(email);
  }

  return (
    <FormikProvider value={form}>
      <Notice
        tone="play"
        icon="email-outline"
        message={t(`signIn.codeNotice.${codeRequest.isSuccess ? "resent" : codeSource}`, { email })}
      />
      <CodeField name="code" label={t("signIn.codeLabel")} length={CODE_LENGTH} autoFocus />
      <ErrorNotice error={verification.error ?? codeRequest.error} />
      <Button
        label={t("signIn.submit")}
        isLoading={verification.isPending}
        onPress={form.submitForm}
      />
      <Column $gap="xs">
        <Button
          variant="text"
          label={t("signIn.sendNewCode")}
          isLoading={codeRequest.isPending}
          onPress={requestNewCode}
        />
        <Button variant="text" label={t("signIn.changeEmail")} onPress={onChangeEmail} />
      </Column>
    </FormikProvider>
  );
}
