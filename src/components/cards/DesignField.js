import { View } from "react-native";
import { CARD_DESIGNS } from "../../../common/cards";
import { CARD_ARTWORK } from "../../assets/theme/cardArtwork";
import { joinClasses } from "../../helpers/classNames";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Field from "../Field";
import Touchable from "../Touchable";
import CardArtwork from "./CardArtwork";

export default function DesignField({ label, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="-m-1 flex-row flex-wrap">
        {CARD_DESIGNS.map((design) => (
          <Touchable
            key={design}
            role="radio"
            aria-checked={design === value}
            className="w-1/3 gap-1 rounded-2xl p-1 md:w-[16.66%]"
            onPress={() => onChange(design)}
          >
            <View
              className={joinClasses(
                "rounded-2xl border-2 p-0.5",
                design === value ? "border-brand" : "border-transparent",
              )}
            >
              <View className="overflow-hidden rounded-xl">
                <CardArtwork design={design} aspectRatio={1.5} />
              </View>
            </View>
            <AppText
              variant={design === value ? "tag" : "caption"}
              tone={design === value ? "brand" : "muted"}
              align="center"
            >
              {t(`cards.designs.${CARD_ARTWORK[design].name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}
