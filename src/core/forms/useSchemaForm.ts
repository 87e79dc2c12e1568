import {
  type FormikErrors,
  type FormikHelpers,
  type FormikValues,
  getIn,
  setIn,
  useFormik,
} from "formik";
import type { TFunction } from "i18next";
import type Joi from "joi";
import { useTranslation } from "react-i18next";

type SchemaFormOptions<Values> = {
  schema: Joi.ObjectSchema;
  initialValues: Values;
  enableReinitialize?: boolean;
  /** Overrides the default text. `errorType` is a Joi error code, such as "number.min". */
  getErrorMessage?: (fieldName: string, errorType: string) => string | undefined;
  /** Receives the values as converted by `schema`: trimmed, and with numbers parsed. */
  onSubmit: (values: Values, helpers: FormikHelpers<Values>) => void | Promise<unknown>;
};

function getDefaultErrorMessage({ type, context }: Joi.ValidationErrorItem, t: TFunction): string {
  const limit = context?.limit;
  switch (type) {
    case "any.required":
    case "string.empty":
      return t("validation.required");
    case "string.email":
      return t("validation.email");
    case "string.max":
      return t("validation.maxLength", { limit });
    case "string.length":
      return t("validation.exactLength", { limit });
    case "number.base":
    case "number.integer":
      return t("validation.integer");
    case "number.min":
      return t("validation.min", { limit });
    case "number.max":
      return t("validation.max", { limit });
    default:
      return t("validation.invalid");
  }
}

/** A Formik form that is validated by a Joi schema. Pass the result to `FormikProvider`. */
export function useSchemaForm<Values extends FormikValues>({
  schema,
  getErrorMessage,
  onSubmit,
  ...formikOptions
}: SchemaFormOptions<Values>) {
  const { t } = useTranslation();

  function applySchema(values: Values) {
    return schema.validate(values, { abortEarly: false, allowUnknown: true });
  }

  function validateValues(values: Values): FormikErrors<Values> {
    let errors: FormikErrors<Values> = {};
    for (const detail of applySchema(values).error?.details ?? []) {
      const fieldName = detail.path.join(".");
      if (getIn(errors, fieldName) === undefined) {
        const message = getErrorMessage?.(fieldName, detail.type);
        errors = setIn(errors, fieldName, message ?? getDefaultErrorMessage(detail, t));
      }
    }
    return errors;
  }

  return useFormik<Values>({
    ...formikOptions,
    validate: validateValues,
    onSubmit: async (values, helpers) => onSubmit(applySchema(values).value, helpers),
  });
}
