import Ellipsis from "lucide-react-native/icons/ellipsis";
import Reply from "lucide-react-native/icons/reply";
import { useRef } from "react";
import { Pressable, View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import useLayout from "../../hooks/useLayout";
import useTranslation from "../../hooks/useTranslation";
import IconButton from "../IconButton";

const LONG_PRESS_MS = 400;
const touchScreenQuery = window.matchMedia("(pointer: coarse)");

function LongPressArea({ className, ...props }) {
  const touchStartTime = useRef(0);

  // The browser would send a click to the sheet that has opened under the finger.
  function suppressClick(event) {
    const isLongPress = event.timeStamp - touchStartTime.current >= LONG_PRESS_MS;
    if (isLongPress && event.cancelable) event.preventDefault();
  }

  return (
    <Pressable
      tabIndex={-1}
      className={joinClasses(className, "select-none")}
      delayLongPress={LONG_PRESS_MS}
      onTouchStart={(event) => (touchStartTime.current = event.timeStamp)}
      onTouchEnd={suppressClick}
      {...props}
    />
  );
}

/** The line that holds a bubble. Its actions show on hover or focus, and on a long touch. */
export default function MessageControls({ isOwn, isEnabled, onOpenActions, onReply, children }) {
  const { t } = useTranslation();
  const { hasRail } = useLayout();
  const lineClasses = joinClasses("group", isOwn ? "flex-row-reverse" : "flex-row");
  const buttons = isEnabled && (
    <View className="-my-1 flex-row self-center opacity-0 focus-within:opacity-100 group-hover:opacity-100">
      {hasRail && (
        <IconButton
          isDirectional
          icon={Reply}
          tone="muted"
          label={t("chats.reply")}
          onPress={onReply}
        />
      )}
      <IconButton
        icon={Ellipsis}
        tone="muted"
        label={t("chats.messageActions")}
        onPress={onOpenActions}
      />
    </View>
  );

  if (!touchScreenQuery.matches) {
    return (
      <View className={lineClasses}>
        {children}
        {buttons}
      </View>
    );
  }
  return (
    <LongPressArea className={lineClasses} onLongPress={onOpenActions}>
      {children}
      {buttons}
    </LongPressArea>
  );
}
