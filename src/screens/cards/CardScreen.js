import Button from "../../components/Button";
import CardItem from "../../components/cards/CardItem";
import QueryState from "../../components/QueryState";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import { useCard } from "../../hooks/cards/useCards";
import useTranslation from "../../hooks/useTranslation";

export default function CardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useCard(route.params.id);
  return (
    <Screen title={t("cards.card")}>
      <QueryState query={query}>
        {(card) => (
          <ScrollBody>
            <CardItem card={card} />
            <Button
              variant="secondary"
              className="self-center"
              label={t("cards.compose")}
              onPress={() => navigation.navigate("NewCard")}
            />
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
