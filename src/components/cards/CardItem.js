import Lock from "lucide-react-native/icons/lock";
import { useCardWrite } from "../../hooks/cards/useCards";
import useTranslatedContent from "../../hooks/translation/useTranslatedContent";
import useTranslation from "../../hooks/useTranslation";
import WriteStatus from "../outbox/WriteStatus";
import StatusPill from "../StatusPill";
import TranslateButton from "../translation/TranslateButton";
import CardFace from "./CardFace";
import CardMenu from "./CardMenu";

export default function CardItem({ card }) {
  const { t } = useTranslation();
  const write = useCardWrite(card.id);
  const translation = useTranslatedContent({ language: card.language, texts: [card.message] });
  const endControl = (
    <>
      {card.visibility === "private" && <StatusPill icon={Lock} label={t("cards.private")} />}
      {!write && <CardMenu card={card} />}
    </>
  );
  return (
    <CardFace
      card={{ ...card, message: translation.getText(card.message) }}
      endControl={endControl}
    >
      {write ? <WriteStatus write={write} /> : <TranslateButton translation={translation} />}
    </CardFace>
  );
}
