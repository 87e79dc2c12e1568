import { useTranslation } from "react-i18next";

import { useUpdateChildMutation } from "../../../atoms/queries/children";
import { ChildrenBoundary } from "../../../components/ChildrenBoundary";
import { ChildFormPage } from "../components/ChildFormPage";
import type { ChildValues } from "../hooks/useChildForm";

type Props = { childId: string; onBack: () => void };

export function EditChildScreen({ childId, onBack }: Props) {
  const { t } = useTranslation(["setup", "common"]);
  const update = useUpdateChildMutation();
  const pageProps = { title: t("child.editTitle"), onBack };

  async function saveChild(values: ChildValues) {
    await update.mutateAsync({ id: childId, ...values });
    onBack();
  }

  return (
    <ChildrenBoundary
      {...pageProps}
      childId={childId}
      renderScreen={({ nickname, age }) => (
        <ChildFormPage
          {...pageProps}
          submitLabel={t("common:actions.save")}
          initialValues={{ nickname, age }}
          onSubmit={saveChild}
        />
      )}
    />
  );
}
