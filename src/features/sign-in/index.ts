export { SignInForm } from "./components/SignInForm";
export { SignInScreen } from "./screens/SignInScreen";
