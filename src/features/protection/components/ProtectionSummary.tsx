import { useTranslation } from "react-i18next";

import { Notice } from "../../../components/Notice";
import type { ProtectionLevel } from "../logic/protectionLevel";

type Props = { level: ProtectionLevel };

export function ProtectionSummary({ level }: Props) {
  const { t } = useTranslation("protection");

  return (
    <Notice
      tone={level === "full" ? "break" : "warning"}
      icon={level === "full" ? "shield-check-outline" : "shield-alert-outline"}
      title={t(`levels.${level}.title`)}
      message={t(`levels.${level}.message`)}
    />
  );
}
