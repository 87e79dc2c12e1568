import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { FieldMessage } from "../../../components/forms/FieldMessage";
import { Fill, Row } from "../../../components/Stack";
import type { ScheduleEditorState } from "../hooks/useScheduleEditor";
import { SaveErrorMessage } from "./SaveErrorMessage";

type Props = { editor: ScheduleEditorState; nickname: string };

/** Holds the outcome of a save too, so that it is in view at any scroll position. */
export function SaveFooter({ editor, nickname }: Props) {
  const { t } = useTranslation(["schedule", "common"]);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { form, hasChanges, hasConflict } = editor;

  function discardChanges() {
    setIsConfirmingDiscard(false);
    editor.discardChanges();
  }

  return (
    <>
      <FieldMessage error={hasConflict ? t("status.conflictSummary") : undefined} />
      <SaveErrorMessage />
      <Row $gap="sm">
        {hasChanges && (
          <Button
            variant="secondary"
            label={t("save.discard")}
            isDisabled={form.isSubmitting}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
        <Fill>
          <Button
            label={t(hasConflict && !hasChanges ? "status.keepNewer" : "common:actions.save")}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </Fill>
      </Row>
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        isDestructive
        title={t("save.discardTitle")}
        message={t("save.discardMessage", { name: nickname })}
        confirmLabel={t("save.confirmDiscard")}
        cancelLabel={t("save.keepEditing")}
        onConfirm={discardChanges}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
