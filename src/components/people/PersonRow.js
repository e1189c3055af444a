import { View } from "react-native";
import { joinClasses } from "../../helpers/classNames";
import { formatPersonName } from "../../helpers/format";
import Avatar from "../Avatar";
import { ChoiceMark } from "../ChoiceRow";
import LabelWithHint from "../LabelWithHint";
import Touchable from "../Touchable";

/**
 * A person's photo, name and groups, then `children`. With `isChecked` it is a checkbox, and with
 * `isHighlighted` an option of a list box.
 */
export default function PersonRow({
  person,
  hint = person.groupNames?.join(" · "),
  isChecked,
  isHighlighted,
  onPress,
  children,
}) {
  const Row = onPress ? Touchable : View;
  return (
    <Row
      {...(isChecked !== undefined && { role: "checkbox", "aria-checked": isChecked })}
      {...(isHighlighted !== undefined && { role: "option", "aria-selected": isHighlighted })}
      onPress={onPress}
      className={joinClasses(
        "min-h-14 flex-row items-center gap-3 px-4 py-2",
        isHighlighted ? "bg-tint" : "bg-surface",
      )}
    >
      <Avatar person={person} />
      <LabelWithHint label={formatPersonName(person)} hint={hint} numberOfLines={1} />
      {isChecked !== undefined && <ChoiceMark isChecked={isChecked} />}
      {children}
    </Row>
  );
}
