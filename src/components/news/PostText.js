import { useTranslation } from "react-i18next";
import { getTextDirection } from "../../../common/text";
import AppText from "../AppText";

/** A title or teaser in its own direction. It has no links, because it stands inside one. */
export default function PostText({ text, ...props }) {
  const { i18n } = useTranslation();
  const direction = getTextDirection(text) ?? i18n.dir();
  return (
    <AppText
      align={direction === i18n.dir() ? "start" : "end"}
      style={{ writingDirection: direction }}
      {...props}
    >
      {text}
    </AppText>
  );
}
