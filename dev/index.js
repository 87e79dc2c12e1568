import "../src/app/polyfills";

import Config from "react-native-config";

import { createNativeDependencies } from "../src/app/nativeDependencies";
import { registerApp } from "../src/app/registerApp";
import { FakeBilling } from "./fakes/FakeBilling";
import { FakeWeatherSource } from "./fakes/FakeWeatherSource";

// The API of `npm run dev`. An Android device reaches it through `adb reverse tcp:8000 tcp:8000`.
const DEFAULT_API_URL = "http://localhost:8000";

registerApp({
  ...createNativeDependencies({ API_URL: Config.DEV_API_URL || DEFAULT_API_URL }),
  billing: new FakeBilling(),
  weatherSource: new FakeWeatherSource(),
});
