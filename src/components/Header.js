import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { useState } from "react";
import { View } from "react-native";
import useIsStackRoot from "../hooks/useIsStackRoot";
import useTranslation from "../hooks/useTranslation";
import AppText from "./AppText";
import IconButton from "./IconButton";
import SearchButton from "./search/SearchButton";

const BUTTON_WIDTH = 44;

function DefaultStartButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useIsStackRoot()) return <SearchButton />;
  return (
    <IconButton
      icon={ChevronLeft}
      isDirectional
      label={t("common.back")}
      onPress={() => navigation.goBack()}
    />
  );
}

/** A centred title between `start`, by default Back or Search, and `end`. `center` replaces it. */
export default function Header({ title, center, start = <DefaultStartButton />, end }) {
  const [endWidth, setEndWidth] = useState(BUTTON_WIDTH);
  return (
    <View className="min-h-14 flex-row items-center border-b border-border bg-surface px-2">
      <View className="min-w-11 flex-row items-center">{start}</View>
      {center ? (
        <View className="flex-1 px-1">{center}</View>
      ) : (
        <>
          {/* Balances a wide `end` to centre the title, and yields first when the title is long. */}
          <View style={{ width: Math.max(endWidth - BUTTON_WIDTH, 0), flexShrink: 10_000 }} />
          <AppText
            role="heading"
            variant="heading"
            tone="brand"
            align="center"
            numberOfLines={1}
            className="shrink grow px-1"
          >
            {title}
          </AppText>
        </>
      )}
      <View
        className="min-w-11 flex-row items-center justify-end"
        onLayout={(event) => setEndWidth(event.nativeEvent.layout.width)}
      >
        {end}
      </View>
    </View>
  );
}
