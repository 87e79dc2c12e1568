import { i18n } from "../i18n";
import { ApiError } from "./ApiError";

/** The text that a parent sees for a failed action. */
export function getErrorMessage(error: unknown): string {
  const fallbackMessage = i18n.t("errors:unexpected");
  return error instanceof ApiError
    ? i18n.t(`errors:codes.${error.code}`, { defaultValue: fallbackMessage })
    : fallbackMessage;
}
