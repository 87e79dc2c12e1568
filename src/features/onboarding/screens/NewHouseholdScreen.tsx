import { FormikProvider } from "formik";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { MutedText } from "../../../components/ColoredText";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { TextField } from "../../../components/forms/TextField";
import { Page } from "../../../components/Page";
import type { ApiSchemas } from "../../../core/api/types";
import { ChildFields } from "../components/ChildFields";
import { EMPTY_CHILD_VALUES, useChildForm } from "../hooks/useChildForm";
import { useCreateFamily } from "../hooks/useCreateFamily";

type Props = { onBack: () => void; onDone: (child: ApiSchemas["Child"]) => void };

/** Creates a household and its first child, for a parent who owns no household. */
export function NewHouseholdScreen({ onBack, onDone }: Props) {
  const { t } = useTranslation("setup");
  const creation = useCreateFamily("owner");
  const form = useChildForm(
    { ...EMPTY_CHILD_VALUES, householdName: t("newHousehold.defaultName") as string },
    (values) => creation.mutate(values, { onSuccess: onDone }),
  );

  return (
    <FormikProvider value={form}>
      <Page
        title={t("newHousehold.title")}
        onBack={onBack}
        footer={
          <>
            <ErrorNotice error={creation.error} />
            <Button
              label={t("newHousehold.submit")}
              isLoading={creation.isPending}
              onPress={form.submitForm}
            />
          </>
        }
      >
        <MutedText variant="bodyLarge">{t("newHousehold.message")}</MutedText>
        <TextField name="householdName" label={t("family.householdLabel")} selectTextOnFocus />
        <ChildFields />
      </Page>
    </FormikProvider>
  );
}
