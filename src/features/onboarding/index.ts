export { AccountSetupScreen } from "./screens/AccountSetupScreen";
export { AddChildScreen } from "./screens/AddChildScreen";
export { ChildChoiceScreen } from "./screens/ChildChoiceScreen";
export { EditChildScreen } from "./screens/EditChildScreen";
export { NewHouseholdScreen } from "./screens/NewHouseholdScreen";
export { OnboardingScreen } from "./screens/OnboardingScreen";
export { TabletSetupScreen } from "./screens/TabletSetupScreen";
