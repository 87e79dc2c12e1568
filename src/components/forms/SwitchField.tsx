import type { ComponentProps } from "react";

import { SwitchRow } from "../SwitchRow";
import { useFormField } from "./useFormField";

type Props = Omit<ComponentProps<typeof SwitchRow>, "value" | "onValueChange"> & { name: string };

export function SwitchField({ name, ...rowProps }: Props) {
  const { value, setValue } = useFormField<boolean>(name);

  return <SwitchRow {...rowProps} value={value} onValueChange={setValue} />;
}
