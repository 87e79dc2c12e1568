export { AppInfoScreen } from "./screens/AppInfoScreen";
export { DeletionScreen } from "./screens/DeletionScreen";
export { ExportScreen } from "./screens/ExportScreen";
export { HouseholdNameScreen } from "./screens/HouseholdNameScreen";
export { LicencesScreen } from "./screens/LicencesScreen";
export { PrivacyScreen } from "./screens/PrivacyScreen";
export { SettingsMenuScreen } from "./screens/SettingsMenuScreen";
export { TabletSignInScreen } from "./screens/TabletSignInScreen";
