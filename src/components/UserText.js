import { useMemo } from "react";
import { Platform, Text } from "react-native";
import { splitLinks } from "../../common/links";
import { splitMentions } from "../../common/mentions";
import { getTextDirection } from "../../common/text";
import useTranslation from "../hooks/useTranslation";
import { openLink } from "../libs/openLink";
import AppText from "./AppText";

const NO_MENTIONS = [];

function getLinkProps(url) {
  if (Platform.OS !== "web") return { onPress: () => openLink(url) };
  return { href: url, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" } };
}

/**
 * Plain text that someone wrote, in its own direction, with web links and `mentions` marked. Text
 * inside a control needs `hasLinks={false}`.
 */
export default function UserText({
  text,
  mentions = NO_MENTIONS,
  linkTone = "brand",
  hasLinks = true,
  ...props
}) {
  const { direction: interfaceDirection } = useTranslation();
  const segments = useMemo(() => {
    const parts = hasLinks ? splitLinks(text) : [{ text }];
    return parts.flatMap((part) => (part.url ? part : splitMentions(part.text, mentions)));
  }, [text, mentions, hasLinks]);
  const direction = getTextDirection(text) ?? interfaceDirection;

  function renderSegment(segment, index) {
    if (segment.url) {
      return (
        <Text
          key={index}
          role="link"
          className={`underline text-${linkTone}`}
          {...getLinkProps(segment.url)}
        >
          {segment.text}
        </Text>
      );
    }
    if (!segment.isMention) return segment.text;
    return (
      <Text key={index} className={`font-strong text-${linkTone}`}>
        {segment.text}
      </Text>
    );
  }

  return (
    <AppText
      align={direction === interfaceDirection ? "start" : "end"}
      style={{ writingDirection: direction }}
      {...props}
    >
      {segments.map(renderSegment)}
    </AppText>
  );
}
