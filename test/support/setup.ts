import { timeoutManager } from "@tanstack/react-query";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The preset's `performance.now` is a mock function, which records each of React's many calls.
performance.now = Date.now;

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
