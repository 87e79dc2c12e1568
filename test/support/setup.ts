import { timeoutManager } from "@tanstack/react-query";
import { setUpTests } from "react-native-reanimated";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

setUpTests();

// The query cache's persister delays its last write by up to a second, which would keep a worker
// alive after its final test.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => unrefTimer(setTimeout(callback, delayMs)),
  clearTimeout: (timerId) => clearTimeout(timerId),
  setInterval: (callback, delayMs) => unrefTimer(setInterval(callback, delayMs)),
  clearInterval: (timerId) => clearInterval(timerId),
});

function unrefTimer(timer: unknown): number {
  return Number((timer as NodeJS.Timeout).unref());
}
