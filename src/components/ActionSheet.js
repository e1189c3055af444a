import { runAfterSheetDismissal } from "../libs/sheetDismissal";
import AppText from "./AppText";
import Icon from "./Icon";
import Sheet from "./Sheet";
import Touchable from "./Touchable";

/**
 * A sheet of `actions`, each `{ label, icon, onPress, isDestructive?, isDeferred? }`; falsy ones are
 * skipped. An action that opens another sheet or focuses an input needs `isDeferred`.
 */
export default function ActionSheet({ title, actions, onClose, children }) {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {actions.filter(Boolean).map(({ label, icon, onPress, isDestructive, isDeferred }) => (
        <Touchable
          key={label}
          className="-mx-2 min-h-12 flex-row items-center gap-4 rounded-xl bg-surface px-2"
          onPress={() => {
            onClose();
            if (isDeferred) runAfterSheetDismissal(onPress);
            else onPress();
          }}
        >
          <Icon icon={icon} tone={isDestructive ? "danger" : "muted"} />
          <AppText tone={isDestructive ? "danger" : "content"} className="flex-1">
            {label}
          </AppText>
        </Touchable>
      ))}
    </Sheet>
  );
}
