import Joi from "joi";
import { useTranslation } from "react-i18next";

import { createIntegerSchema, NAME_SCHEMA } from "../../../core/forms/fieldSchemas";
import { useSchemaForm } from "../../../core/forms/useSchemaForm";

export type ChildValues = { nickname: string; age: number };

export const MIN_CHILD_AGE = 3;
export const MAX_CHILD_AGE = 12;

/** An `age` of 0 selects no option and fails validation. */
export const EMPTY_CHILD_VALUES: ChildValues = { nickname: "", age: 0 };

const CHILD_FORM_SCHEMA = Joi.object({
  householdName: NAME_SCHEMA.optional(),
  nickname: NAME_SCHEMA,
  age: createIntegerSchema(MIN_CHILD_AGE, MAX_CHILD_AGE),
});

export function useChildForm<Values extends ChildValues>(
  initialValues: Values,
  onSubmit: (values: Values) => void,
) {
  const { t } = useTranslation("setup");
  return useSchemaForm({
    schema: CHILD_FORM_SCHEMA,
    initialValues,
    getErrorMessage: (fieldName) => (fieldName === "age" ? t("child.ageRequired") : undefined),
    onSubmit: (values) => onSubmit(values),
  });
}
