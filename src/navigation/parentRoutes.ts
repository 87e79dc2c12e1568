import type { NavigatorScreenParams } from "@react-navigation/native";

export type ParentTabRoutes = Record<"Today" | "Remote" | "Schedule" | "Family", undefined>;

export type ParentStackRoutes = {
  Tabs: NavigatorScreenParams<ParentTabRoutes> | undefined;
  Settings: undefined;
  Membership: undefined;
  Week: undefined;
  AddChild: undefined;
  FirstChild: undefined;
  EditChild: undefined;
  PinSettings: undefined;
  Devices: undefined;
  PairTablet: undefined;
  PairingCode: undefined;
  Protection: undefined;
};
