import { useMutation } from "@tanstack/react-query";
import { type ComponentProps, useState } from "react";

import { ConfirmDialog } from "./ConfirmDialog";
import { ErrorNotice } from "./ErrorNotice";
import { ListRow } from "./ListRow";

type Props = {
  row: Omit<ComponentProps<typeof ListRow>, "onPress">;
  dialog: { title: string; message: string; confirmLabel: string };
  /** The dialog stays open and shows the error if this rejects. */
  onConfirm: () => Promise<unknown>;
};

export function ConfirmedActionRow({ row, dialog, onConfirm }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  const action = useMutation({
    mutationFn: () => onConfirm(),
    onSuccess: () => setIsConfirming(false),
  });

  function openDialog() {
    action.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow {...row} onPress={openDialog} />
      <ConfirmDialog
        {...dialog}
        isVisible={isConfirming}
        isDestructive={row.tone === "error"}
        isLoading={action.isPending}
        onConfirm={action.mutate}
        onCancel={() => setIsConfirming(false)}
      >
        <ErrorNotice error={action.error} />
      </ConfirmDialog>
    </>
  );
}
