import { useTranslation } from "react-i18next";

import type { IconName } from "../../../components/Icon";
import { ListGroup } from "../../../components/ListGroup";
import { ListRow } from "../../../components/ListRow";
import type { ToneName } from "../../../components/toneTypes";

const BENEFITS = [
  { name: "remote", icon: "remote", tone: "play" },
  { name: "learning", icon: "puzzle", tone: "break" },
  { name: "sharing", icon: "account-multiple", tone: "warning" },
] as const satisfies { name: string; icon: IconName; tone: ToneName }[];

export function BenefitList() {
  const { t } = useTranslation("membership");

  return (
    <ListGroup title={t("benefits.title")}>
      {BENEFITS.map(({ name, icon, tone }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`benefits.${name}.title`)}
          description={t(`benefits.${name}.description`)}
        />
      ))}
    </ListGroup>
  );
}
