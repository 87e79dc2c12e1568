import type { UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { TabletAssignment } from "../../../atoms/queries/children";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { hasErrorCode } from "../../../core/api/ApiError";

type Props<Result, Input> = {
  nickname: string;
  mutation: UseMutationResult<Result, Error, Input>;
};

/** Shows why `mutation` failed. If the child has a tablet, it offers to repeat it as a replacement. */
export function TabletAssignmentFeedback<Result, Input extends TabletAssignment>({
  nickname,
  mutation,
}: Props<Result, Input>) {
  const { t } = useTranslation("pairing");
  const { error, variables, mutate, reset } = mutation;

  if (!variables || !hasErrorCode(error, "tabletExists")) {
    return <ErrorNotice error={error} />;
  }
  return (
    <ConfirmDialog
      isVisible
      title={t("replace.title", { nickname })}
      message={t("replace.message")}
      confirmLabel={t("replace.confirm")}
      onConfirm={() => mutate({ ...variables, replaceTablet: true })}
      onCancel={reset}
    />
  );
}
