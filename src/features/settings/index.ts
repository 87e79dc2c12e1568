export { AboutScreen } from "./screens/AboutScreen";
export { DeletionScreen } from "./screens/DeletionScreen";
export { ExportScreen } from "./screens/ExportScreen";
export { HouseholdNameScreen } from "./screens/HouseholdNameScreen";
export { LicencesScreen } from "./screens/LicencesScreen";
export { PrivacyScreen } from "./screens/PrivacyScreen";
export { SettingsScreen } from "./screens/SettingsScreen";
export { TabletSignInScreen } from "./screens/TabletSignInScreen";
