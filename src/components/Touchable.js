import { Pressable } from "react-native";
import { joinClasses } from "../helpers/classNames";

/** The base of every control: it has a role and shows hover, press and disabled states. */
export default function Touchable({ role = "button", className, disabled, onPress, ...props }) {
  // react-native-web activates only buttons with the space bar, and leaves Enter on a link to the
  // browser, which ignores it without an `href`.
  const activationKey = role === "link" ? "Enter" : " ";
  function handleKeyDown(event) {
    if (event.key !== activationKey || event.target !== event.currentTarget || disabled) return;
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
        disabled ? "opacity-50" : "web:hover:brightness-[0.92]",
        className,
      )}
      {...props}
    />
  );
}
