import { useMutation, useQueryClient } from "@tanstack/react-query";

import { ClockSection } from "./ClockSection";
import { DemoSection } from "./DemoSection";
import { DeviceColumn } from "./DeviceColumn";
import { InboxSection } from "./InboxSection";
import { DEVICE_NAMES } from "./previewActions";
import { SpeechSection } from "./SpeechSection";

export type RunAction = (action: () => Promise<unknown>) => void;

export function Preview() {
  const queryClient = useQueryClient();
  const { mutate, error, isPending } = useMutation({
    mutationFn: (action: () => Promise<unknown>) => action(),
    onSettled: () => queryClient.invalidateQueries(),
  });

  return (
    <div className="preview">
      <aside className="sidebar" aria-label="Dev panel">
        <h1>
          Lullwing <span>preview</span>
        </h1>
        {error && (
          <p className="error" role="alert">
            {error.message}
          </p>
        )}
        <fieldset disabled={isPending}>
          <DemoSection runAction={mutate} />
          <ClockSection runAction={mutate} />
        </fieldset>
        <SpeechSection />
        <InboxSection />
      </aside>
      <main className="devices">
        {DEVICE_NAMES.map((name) => (
          <DeviceColumn key={name} name={name} isDisabled={isPending} runAction={mutate} />
        ))}
      </main>
    </div>
  );
}
