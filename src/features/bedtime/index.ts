export { BedtimeScreen } from "./screens/BedtimeScreen";
