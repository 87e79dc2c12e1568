import type { NavigatorScreenParams } from "@react-navigation/native";

import type { DeletionTarget } from "../atoms/queries/privacy";

export type ParentTabRoutes = Record<"Today" | "Remote" | "Schedule" | "Family", undefined>;

export type ParentStackRoutes = {
  Tabs: NavigatorScreenParams<ParentTabRoutes> | undefined;
  Settings: undefined;
  Membership: undefined;
  HouseholdName: undefined;
  TabletSignIn: undefined;
  RemoveMember: { memberId: string; email: string };
  Export: undefined;
  Deletion: DeletionTarget;
  About: undefined;
  Privacy: undefined;
  Licences: undefined;
  Week: undefined;
  AddChild: undefined;
  NewHousehold: undefined;
  /** Without parameters it edits the selected child. */
  EditChild: { childId: string } | undefined;
  PinSettings: undefined;
  Devices: undefined;
  PairTablet: undefined;
  PairingCode: undefined;
  Protection: undefined;
};
