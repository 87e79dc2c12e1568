import type { FormikHelpers } from "formik";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ApiError } from "../../../core/api/ApiError";
import { getErrorMessage } from "../../../core/api/getErrorMessage";
import type { ChildSchedule } from "../../../core/api/types";
import { useSchemaForm } from "../../../core/forms/useSchemaForm";
import { createScheduleSchema, isMinuteField, MINUTE_LIMITS } from "../logic/scheduleSchema";

type Options = {
  initialSchedule: ChildSchedule;
  age: number;
  onSubmit: (schedule: ChildSchedule) => void | Promise<unknown>;
};

/** A rejection of `onSubmit` becomes field errors, or else a message in the form's `status`. */
export function useScheduleForm({ initialSchedule, age, onSubmit }: Options) {
  const { t } = useTranslation("schedule");
  const schema = useMemo(() => createScheduleSchema(age), [age]);

  /** `errorCode` is from Joi or from the server. */
  function getFieldMessage(fieldName: string, errorCode: string): string | undefined {
    if (errorCode === "number.less" || errorCode === "notShorterThanPlay") {
      return t("errors.notShorterThanPlay");
    }
    if (fieldName === "activityTypes") {
      return errorCode === "array.min"
        ? t("errors.noActivityType")
        : t("errors.noSuitableActivityType", { age });
    }
    return isMinuteField(fieldName) ? t("errors.range", MINUTE_LIMITS[fieldName]) : undefined;
  }

  async function submitSchedule(schedule: ChildSchedule, helpers: FormikHelpers<ChildSchedule>) {
    helpers.setStatus(undefined);
    try {
      await onSubmit(schedule);
    } catch (error) {
      const fieldMessages = Object.entries(error instanceof ApiError ? error.fields : {})
        .map(([fieldName, errorCode]) => [fieldName, getFieldMessage(fieldName, errorCode)])
        .filter(([, message]) => message !== undefined);
      helpers.setErrors(Object.fromEntries(fieldMessages));
      helpers.setStatus(fieldMessages.length === 0 ? getErrorMessage(error) : undefined);
    }
  }

  return useSchemaForm({
    schema,
    initialValues: initialSchedule,
    getErrorMessage: getFieldMessage,
    onSubmit: submitSchedule,
  });
}
