import "./src/app/polyfills";

import Config from "react-native-config";

import { createNativeDependencies } from "./src/app/nativeDependencies";
import { registerApp } from "./src/app/registerApp";

registerApp(createNativeDependencies(Config));
