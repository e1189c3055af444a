import { configure } from "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";
import "./mocks/datePicker";
import "./mocks/platform";
import "./mocks/webView";
import "./mocks/media";

configure({ asyncUtilTimeout: 30_000 });

// Responses and socket events of the real server arrive outside act(), by design.
const logError = console.error;
console.error = (message, ...values) => {
  if (!/not wrapped in act|inside a test, but/.test(message)) logError(message, ...values);
};
