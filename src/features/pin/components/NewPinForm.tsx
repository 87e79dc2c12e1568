import { useMutation } from "@tanstack/react-query";
import Joi from "joi";
import { useTranslation } from "react-i18next";

import { ErrorNotice } from "../../../components/ErrorNotice";
import { useAutoSubmit } from "../../../components/forms/useAutoSubmit";
import { useAnnouncement } from "../../../components/hooks/useAnnouncement";
import { createDigitCodeSchema } from "../../../core/forms/fieldSchemas";
import { useSchemaForm } from "../../../core/forms/useSchemaForm";
import { PIN_LENGTH } from "../../../core/pin/pinHash";
import { PinPad } from "./PinPad";

type Props = {
  title: string;
  message: string;
  /** A rejection is shown with a retry button. */
  onSubmit: (pin: string) => Promise<void>;
};

const PIN_FORM_SCHEMA = Joi.object({
  pin: createDigitCodeSchema(PIN_LENGTH),
  confirmation: Joi.valid(Joi.ref("pin")),
});

/** Takes a new PIN twice, and starts again if the entries differ. */
export function NewPinForm({ title, message, onSubmit }: Props) {
  const { t } = useTranslation("pin");
  const saving = useMutation({ mutationFn: (pin: string) => onSubmit(pin) });
  const form = useSchemaForm({
    schema: PIN_FORM_SCHEMA,
    initialValues: { pin: "", confirmation: "" },
    getErrorMessage: () => t("newPin.mismatch"),
    onSubmit: ({ pin }) => saving.mutate(pin),
  });
  const { pin, confirmation } = form.values;
  const isConfirming = pin !== "" && confirmation === "";
  useAutoSubmit(confirmation, PIN_LENGTH, form.submitForm);
  useAnnouncement(isConfirming ? t("newPin.confirmTitle") : undefined);

  function handleComplete(digits: string) {
    if (isConfirming) {
      form.setFieldValue("confirmation", digits);
    } else {
      saving.reset();
      form.resetForm({ values: { pin: digits, confirmation: "" } });
    }
  }

  return (
    <>
      <ErrorNotice error={saving.error} onRetry={form.submitForm} />
      <PinPad
        title={isConfirming ? t("newPin.confirmTitle") : title}
        message={isConfirming ? t("newPin.confirmMessage") : message}
        error={form.errors.confirmation}
        isBusy={saving.isPending}
        onComplete={handleComplete}
      />
    </>
  );
}
