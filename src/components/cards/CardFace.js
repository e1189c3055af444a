import { View } from "react-native";
import { CARD_ARTWORK } from "../../assets/theme/cardArtwork";
import { formatPersonName, formatTimestamp } from "../../helpers/format";
import { useToday } from "../../hooks/useCurrentTime";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Avatar from "../Avatar";
import LabelWithHint from "../LabelWithHint";
import UserText from "../UserText";
import CardArtwork from "./CardArtwork";

/** A card as its reader sees it. `endControl` stands beside the sender, `children` below the text. */
export default function CardFace({ card, endControl, children }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <View className="w-full max-w-lg self-center overflow-hidden rounded-3xl border border-border bg-surface">
      <CardArtwork design={card.design} />
      <View className="gap-3 p-4">
        <View>
          <AppText variant="title">{t(`cards.designs.${CARD_ARTWORK[card.design].name}`)}</AppText>
          {card.recipient && (
            <AppText variant="strong" tone="brand">
              {t("cards.forName", { name: formatPersonName(card.recipient) })}
            </AppText>
          )}
        </View>
        {card.message !== "" && <UserText text={card.message} />}
        {children}
        <View className="flex-row items-center gap-2">
          <Avatar person={card.sender} size={36} />
          <LabelWithHint
            variant="label"
            label={formatPersonName(card.sender)}
            hint={card.createdAt && formatTimestamp(card.createdAt, today)}
          />
          {endControl}
        </View>
      </View>
    </View>
  );
}
