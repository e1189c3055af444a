import { getTextDirection } from "../../../common/text";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";

/** A title or teaser in its own direction. It has no links, because it stands inside one. */
export default function PostText({ text, ...props }) {
  const { direction: interfaceDirection } = useTranslation();
  const direction = getTextDirection(text) ?? interfaceDirection;
  return (
    <AppText
      align={direction === interfaceDirection ? "start" : "end"}
      style={{ writingDirection: direction }}
      {...props}
    >
      {text}
    </AppText>
  );
}
