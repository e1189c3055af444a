export { default as PrivacyScreen } from "./PrivacyScreen";
export { default as ReportScreen } from "./ReportScreen";
