import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useIsStackRoot from "../hooks/useIsStackRoot";
import useLayout from "../hooks/useLayout";
import ConnectionBar from "./ConnectionBar";
import Header from "./Header";
import KeyboardArea from "./KeyboardArea";

/**
 * The frame of every signed-in screen. It keeps `children` clear of the system bars and the
 * keyboard. `isPlain` puts them on the surface colour, as forms need. Other properties go to the
 * Header; a screen with one header a pane passes `hasHeader={false}` and renders its own.
 */
export default function Screen({ title, isPlain, hasHeader = true, children, ...headerProps }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { hasRail } = useLayout();
  const isAboveTabBar = useIsStackRoot() && !hasRail;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardArea bottomInset={bottomInset}>
      <View
        role="main"
        className="flex-1 bg-surface"
        style={{ paddingTop: insets.top, paddingBottom: bottomInset }}
      >
        {hasHeader && <Header title={title} {...headerProps} />}
        <ConnectionBar />
        <View className={isPlain ? "flex-1 bg-surface" : "flex-1 bg-background"}>{children}</View>
      </View>
    </KeyboardArea>
  );
}
