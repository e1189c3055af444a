import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Plus from "lucide-react-native/icons/plus";
import { useWindowDimensions, View } from "react-native";
import { CARD_BOXES } from "../../../common/cards";
import CardItem from "../../components/cards/CardItem";
import EmptyState from "../../components/EmptyState";
import FilterChips from "../../components/FilterChips";
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from "../../components/FloatingButton";
import PagedList from "../../components/PagedList";
import Screen from "../../components/Screen";
import { useCards } from "../../hooks/cards/useCards";
import useTranslation from "../../hooks/useTranslation";

const MIN_COLUMN_WIDTH = 400;
const WALL_STYLE = { paddingHorizontal: 8 };

function renderCard(card) {
  return (
    <View className="px-2 pt-4">
      <CardItem key={card.id} card={card} />
    </View>
  );
}

export default function CardsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const box = CARD_BOXES.find((name) => name === route.params?.box) ?? "wall";
  const { query, cards } = useCards(box);
  const columnCount = Math.max(Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH), 1);
  return (
    <Screen title={t("cards.title")}>
      <FilterChips
        isFullWidth
        label={t("cards.title")}
        options={CARD_BOXES.map((value) => ({ value, label: t(`cards.boxes.${value}`) }))}
        value={box}
        onChange={(value) => navigation.setParams({ box: value })}
      />
      <FloatingButton
        icon={Plus}
        label={t("cards.compose")}
        onPress={() => navigation.navigate("NewCard")}
      />
      <PagedList
        key={box}
        isFullWidth
        masonry
        numColumns={columnCount}
        contentContainerStyle={WALL_STYLE}
        query={query}
        items={cards}
        renderItem={renderCard}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        empty={
          <EmptyState
            icon={HeartHandshake}
            title={t("cards.emptyTitle")}
            hint={t("cards.emptyHint")}
          />
        }
      />
    </Screen>
  );
}
