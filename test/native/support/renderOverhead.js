// Removes work that Jest adds to each render and that no test uses.

const ReactNative = require("react-native");

// React's development build captures a stack for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 6;

// The preset makes this a mock function, which records each of React's millions of calls.
performance.now = Date.now;

// Each export is a getter that calls require(), and Jest resolves the path again on each call.
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(ReactNative))) {
  let value;
  if (get) Reflect.defineProperty(ReactNative, name, { get: () => (value ??= get()) });
}
