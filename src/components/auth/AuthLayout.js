import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import AppText from "../AppText";
import FormScrollView from "../FormScrollView";
import KeyboardArea from "../KeyboardArea";
import Logo from "../Logo";
import Landscape from "./Landscape";
import LanguageButton from "./LanguageButton";

/** The frame of the screens before the tabs: logo, `title`, `hint`, a form and the landscape. */
export default function AuthLayout({ title, titleVariant = "title", hint, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardArea>
      <View role="main" className="flex-1 bg-surface" style={{ paddingTop: insets.top }}>
        <FormScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <View className="items-end px-4 pt-2">
            <LanguageButton />
          </View>
          <View className="w-full max-w-md grow justify-center gap-4 self-center px-6 pb-4">
            <View className="mb-2 items-center gap-2">
              <Logo size={72} />
              <AppText role="heading" variant={titleVariant} align="center">
                {title}
              </AppText>
              {Boolean(hint) && (
                <AppText tone="muted" align="center">
                  {hint}
                </AppText>
              )}
            </View>
            {children}
          </View>
          <Landscape />
        </FormScrollView>
      </View>
    </KeyboardArea>
  );
}
