export { ConfirmationPage } from "./components/ConfirmationPage";
