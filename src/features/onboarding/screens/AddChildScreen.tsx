import { useState } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

import { useCreateChildMutation } from "../../../atoms/queries/children";
import type { ApiSchemas } from "../../../core/api/types";
import { ChildFormPage } from "../components/ChildFormPage";
import { EMPTY_CHILD_VALUES } from "../hooks/useChildForm";

type Props = {
  householdId: string;
  onBack: () => void;
  onDone: (child: ApiSchemas["Child"]) => void;
};

export function AddChildScreen({ householdId, onBack, onDone }: Props) {
  const { t } = useTranslation("setup");
  const [id] = useState(() => createUuid());
  const creation = useCreateChildMutation();

  return (
    <ChildFormPage
      title={t("child.addTitle")}
      message={t("child.addMessage")}
      submitLabel={t("child.add")}
      initialValues={EMPTY_CHILD_VALUES}
      onSubmit={async (values) =>
        onDone(await creation.mutateAsync({ id, householdId, ...values }))
      }
      onBack={onBack}
    />
  );
}
