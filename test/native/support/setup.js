import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";
import "./renderOverhead";
import "./mocks/datePicker";
import "./mocks/platform";
import "./mocks/webView";
import "./mocks/media";

configure({ asyncUtilTimeout: 30_000 });

// React Query's garbage-collection timers would keep Jest running for minutes.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// Responses and socket events of the real server arrive outside act(), by design.
const logError = console.error;
console.error = (message, ...values) => {
  if (!/not wrapped in act|inside a test, but/.test(message)) logError(message, ...values);
};
