import { NavigationContainer } from "@react-navigation/native";

export function AppNavigator() {
  return <NavigationContainer>{null}</NavigationContainer>;
}
