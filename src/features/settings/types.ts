/** The routes that Settings opens without parameters. */
export type SettingsDestination =
  | "About"
  | "Devices"
  | "EditChild"
  | "Export"
  | "HouseholdName"
  | "Licences"
  | "Membership"
  | "PinSettings"
  | "Privacy"
  | "Protection"
  | "TabletSignIn";

export type OpenDestination = (destination: SettingsDestination) => void;
