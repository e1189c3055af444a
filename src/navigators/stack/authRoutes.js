import ChangePasswordScreen from "../../screens/auth/ChangePasswordScreen";

export default [
  { name: "ChangePassword", path: "password", parent: "More", component: ChangePasswordScreen },
];
