import { useTranslation } from "react-i18next";

import { useServices } from "../../../atoms/serviceAtoms";

export function useStoreName(): string {
  const { t } = useTranslation("membership");
  return t(`stores.${useServices().dependencies.platform}`);
}
