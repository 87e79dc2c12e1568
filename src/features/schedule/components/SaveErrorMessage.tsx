import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import { FieldMessage } from "../../../components/forms/FieldMessage";
import type { ChildSchedule } from "../../../core/api/types";

const FIELD_NAMES = ["playMinutes", "headsUpMinutes", "breakMinutes", "activityTypes"] as const;

/** Says why a save failed. It names the invalid fields, which may be scrolled out of view. */
export function SaveErrorMessage() {
  const { t } = useTranslation("schedule");
  const { errors, status, submitCount } = useFormikContext<ChildSchedule>();
  const labels = FIELD_NAMES.filter((fieldName) => submitCount > 0 && errors[fieldName]).map(
    (fieldName) => t("errors.quotedField", { label: t(`fields.${fieldName}`) }),
  );

  return (
    <FieldMessage
      error={labels.length > 0 ? t("errors.invalidFields", { fields: labels.join(", ") }) : status}
    />
  );
}
