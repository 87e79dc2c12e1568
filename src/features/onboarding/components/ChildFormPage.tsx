import { useMutation } from "@tanstack/react-query";
import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { MutedText } from "../../../components/ColoredText";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Notice } from "../../../components/Notice";
import { Page } from "../../../components/Page";
import { ApiError } from "../../../core/api/ApiError";
import { type ChildValues, useChildForm } from "../hooks/useChildForm";
import { ChildFields } from "./ChildFields";

type Props = {
  title: string;
  message?: string;
  submitLabel: string;
  initialValues: ChildValues;
  onSubmit: (values: ChildValues) => Promise<void>;
  onBack: () => void;
};

export function ChildFormPage(props: Props) {
  const { title, message, submitLabel, initialValues, onSubmit, onBack } = props;
  const { t } = useTranslation("setup");
  const { mutate, error, isPending } = useMutation({
    mutationFn: (values: ChildValues) => onSubmit(values),
  });
  const form = useChildForm(initialValues, mutate);
  const isAgeUnsuitable =
    error instanceof ApiError && error.fields.age === "noSuitableActivityType";

  return (
    <FormikProvider value={form}>
      <Page
        title={title}
        onBack={onBack}
        footer={<Button label={submitLabel} isLoading={isPending} onPress={form.submitForm} />}
      >
        {message !== undefined && <MutedText variant="bodyLarge">{message}</MutedText>}
        <ChildFields />
        {isAgeUnsuitable ? (
          <Notice tone="error" message={t("child.ageUnsuitable")} />
        ) : (
          <ErrorNotice error={error} />
        )}
      </Page>
    </FormikProvider>
  );
}
