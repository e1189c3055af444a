import { i18n } from "../libs/i18n";
import { formatPersonName } from "./format";

/** The sentence for a notification. Each kind has a `notificationKinds.<kind>` locale entry. */
export function describeNotification({ kind, actor }) {
  return i18n.t([`notificationKinds.${kind}`, "notifications.unknownKind"], {
    name: actor && formatPersonName(actor),
  });
}
