import { useTranslation } from "react-i18next";

import { useServices } from "../../atoms/serviceAtoms";
import { useShowSnackbar } from "../SnackbarHost";

/** Opens one of the server's legal pages in the browser. */
export function useOpenServerPage(): (page: "privacy" | "terms") => void {
  const { t } = useTranslation("errors");
  const { apiBaseUrl, deepLinks } = useServices().dependencies;
  const showSnackbar = useShowSnackbar();

  return (page) => {
    const url = `${apiBaseUrl}/${page}`;
    deepLinks.openUrl(url).catch(() => showSnackbar(t("browserUnavailable", { url })));
  };
}
