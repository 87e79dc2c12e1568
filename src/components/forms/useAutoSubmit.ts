import { useEffect } from "react";

import { logError } from "../../core/async/logError";

/**
 * Submits each time `code` changes to a value of `length` characters. It waits for the render,
 * because Formik submits the values of the latest render.
 */
export function useAutoSubmit(
  code: string,
  length: number,
  submitForm: () => Promise<unknown>,
): void {
  useEffect(() => {
    if (code.length === length) {
      submitForm().catch(logError);
    }
  }, [code, length, submitForm]);
}
