// What browsers download after sign-in and the feed. It is one chunk, because Metro moves the code
// that two chunks share into the first download.
export { default as startBackgroundWork } from "../hooks/startBackgroundWork";
export { SCREEN_LOADERS } from "../screens";
