import { Pressable } from "react-native";
import { joinClasses } from "../helpers/classNames";

/** The base of every control: it has a role and shows hover, press and disabled states. */
export default function Touchable({ role = "button", className, disabled, onPress, ...props }) {
  // react-native-web activates only buttons with the space bar; checkboxes and tabs need it too.
  function handleKeyDown(event) {
    if (event.key !== " " || event.target !== event.currentTarget || disabled) return;
    event.preventDefault();
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={role === "button" ? undefined : handleKeyDown}
      className={joinClasses(
        "active:opacity-70",
        disabled ? "opacity-50" : "web:hover:brightness-95",
        className,
      )}
      {...props}
    />
  );
}
