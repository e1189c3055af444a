import createLazyScreens from "./createLazyScreens";

const getScreen = createLazyScreens(() => import("../../screens/auth"));

export const FORGOT_PASSWORD_ROUTE = {
  name: "ForgotPassword",
  path: "forgot-password",
  component: getScreen("ForgotPasswordScreen"),
};

export default [
  {
    name: "ChangePassword",
    path: "password",
    parent: "More",
    component: getScreen("ChangePasswordScreen"),
  },
  {
    name: "RecoveryEmail",
    path: "email",
    parent: "More",
    component: getScreen("RecoveryEmailScreen"),
  },
  { name: "Devices", path: "devices", parent: "More", component: getScreen("DevicesScreen") },
];
