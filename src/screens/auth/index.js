export { default as ChangePasswordScreen } from "./ChangePasswordScreen";
export { default as DevicesScreen } from "./DevicesScreen";
export { default as ForgotPasswordScreen } from "./ForgotPasswordScreen";
export { default as RecoveryEmailScreen } from "./RecoveryEmailScreen";
