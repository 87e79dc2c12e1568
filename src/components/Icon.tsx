import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons/static";
import { useTheme } from "styled-components/native";

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; size?: number; color?: string };

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color }: Props) {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={color ?? colors.onSurfaceVariant}
      aria-hidden
    />
  );
}
