import { useTranslation } from "react-i18next";

import { Page } from "../../../components/Page";
import { QueryStatus } from "../../../components/QueryStatus";
import type { ApiSchemas } from "../../../core/api/types";
import { WeekReport } from "../components/WeekReport";
import { useWeekContext } from "../hooks/useWeekContext";

type Props = { child: ApiSchemas["ChildProfile"]; onBack: () => void };

export function WeekScreen({ child, onBack }: Props) {
  const { t } = useTranslation("week");
  const { context, query } = useWeekContext(child.id);
  const title = t("title", { name: child.nickname });

  return context ? (
    <WeekReport child={child} context={context} title={title} onBack={onBack} />
  ) : (
    <Page title={title} onBack={onBack}>
      <QueryStatus query={query} />
    </Page>
  );
}
