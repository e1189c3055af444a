import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import useColors from "../hooks/useColors";

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Everyhand` : "Everyhand"),
};

export default function AppNavigationContainer(props) {
  const { i18n } = useTranslation();
  const { background, surface } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card: surface } }),
    [background, surface],
  );
  return (
    <NavigationContainer
      theme={theme}
      direction={i18n.dir()}
      documentTitle={DOCUMENT_TITLE}
      {...props}
    />
  );
}
