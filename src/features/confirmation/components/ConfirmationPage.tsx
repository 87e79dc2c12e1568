import type { UseMutationResult } from "@tanstack/react-query";
import { FormikProvider } from "formik";
import Joi from "joi";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { MutedText } from "../../../components/ColoredText";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { CodeField } from "../../../components/forms/CodeField";
import type { IconName } from "../../../components/Icon";
import { IconBadge } from "../../../components/IconBadge";
import { Page } from "../../../components/Page";
import { useShowSnackbar } from "../../../components/SnackbarHost";
import { Fill, Row } from "../../../components/Stack";
import { createDigitCodeSchema } from "../../../core/forms/fieldSchemas";
import { useSchemaForm } from "../../../core/forms/useSchemaForm";
import { useConfirmationCode } from "../hooks/useConfirmationCode";

type Props = {
  title: string;
  consequences: { icon: IconName; text: string }[];
  confirmLabel: string;
  /** Takes the e-mailed code. */
  mutation: UseMutationResult<unknown, Error, string>;
  onBack: () => void;
  onDone: () => void;
};

const CODE_FORM_SCHEMA = Joi.object({ code: createDigitCodeSchema(6) });

/** States the consequences of a destructive action, and runs it on a tap with a fresh code. */
export function ConfirmationPage(props: Props) {
  const { title, consequences, confirmLabel, mutation, onBack, onDone } = props;
  const { t } = useTranslation("settings");
  const showSnackbar = useShowSnackbar();
  const { email, isSent, request, markUsed } = useConfirmationCode();
  const form = useSchemaForm({
    schema: CODE_FORM_SCHEMA,
    initialValues: { code: "" },
    onSubmit: ({ code }) => mutation.mutate(code, { onSuccess: handleSuccess }),
  });

  function handleSuccess() {
    markUsed();
    onDone();
  }

  function requestNewCode() {
    form.resetForm();
    mutation.reset();
    request.mutate(undefined, { onSuccess: () => showSnackbar(t("confirmation.newCodeSent")) });
  }

  const footer = isSent ? (
    <Button
      tone="error"
      label={confirmLabel}
      isLoading={mutation.isPending}
      onPress={form.submitForm}
    />
  ) : (
    <Button
      icon="email-outline"
      label={t("confirmation.sendCode")}
      isLoading={request.isPending}
      onPress={request.mutate}
    />
  );

  return (
    <FormikProvider value={form}>
      <Page title={title} onBack={onBack} footer={footer}>
        {isSent && (
          <CodeField
            name="code"
            label={t("confirmation.codeLabel")}
            hint={t("confirmation.codeSent", { email })}
            autoFocus
          />
        )}
        <ErrorNotice error={mutation.error ?? request.error} />
        {isSent && (
          <Button
            variant="text"
            label={t("confirmation.sendNewCode")}
            isLoading={request.isPending}
            isDisabled={mutation.isPending}
            onPress={requestNewCode}
          />
        )}
        <Card title={t("confirmation.consequences")}>
          {consequences.map(({ icon, text }, index) => (
            <Row key={index}>
              <IconBadge icon={icon} tone="error" />
              <Fill>
                <Text variant="bodyMedium">{text}</Text>
              </Fill>
            </Row>
          ))}
        </Card>
        {!isSent && (
          <MutedText variant="bodyMedium" $isCentered>
            {t("confirmation.explanation", { email })}
          </MutedText>
        )}
      </Page>
    </FormikProvider>
  );
}
