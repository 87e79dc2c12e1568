import { NavigationContainer } from "@react-navigation/native";

export function RootNavigator() {
  return <NavigationContainer>{null}</NavigationContainer>;
}
