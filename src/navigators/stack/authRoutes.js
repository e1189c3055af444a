import createLazyScreen from "./createLazyScreen";

export const FORGOT_PASSWORD_ROUTE = {
  name: "ForgotPassword",
  path: "forgot-password",
  component: createLazyScreen("ForgotPasswordScreen"),
};

export default [
  {
    name: "ChangePassword",
    path: "password",
    parent: "More",
    component: createLazyScreen("ChangePasswordScreen"),
  },
  {
    name: "RecoveryEmail",
    path: "email",
    parent: "More",
    component: createLazyScreen("RecoveryEmailScreen"),
  },
  {
    name: "Devices",
    path: "devices",
    parent: "More",
    component: createLazyScreen("DevicesScreen"),
  },
];
