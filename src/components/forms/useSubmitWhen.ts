import { useEffect } from "react";

import { logError } from "../../core/async/logError";

/** Submits after the render, because Formik submits the values of the latest render. */
export function useSubmitWhen(isComplete: boolean, submitForm: () => Promise<unknown>): void {
  useEffect(() => {
    if (isComplete) {
      submitForm().catch(logError);
    }
  }, [isComplete, submitForm]);
}
