import { formatUserStatus } from "../../helpers/adminText";
import StatusPill from "../StatusPill";

const TONES = {
  active: "success",
  neverSignedIn: "warning",
  locked: "danger",
  deactivated: "muted",
};

export function getDisplayStatus(user) {
  return user.status === "active" && !user.firstSignedInAt ? "neverSignedIn" : user.status;
}

export default function UserStatusPill({ user }) {
  const status = getDisplayStatus(user);
  return <StatusPill label={formatUserStatus(status)} tone={TONES[status]} />;
}
