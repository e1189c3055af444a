import AppText from "../AppText";

/** One line in a cell of fixed height. The day list shows the same text at any font size. */
export default function GridText(props) {
  return <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} {...props} />;
}
