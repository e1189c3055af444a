import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { useMemo } from "react";
import useColors from "../hooks/useColors";
import useTranslation from "../hooks/useTranslation";

const DOCUMENT_TITLE = {
  formatter: (options) => (options?.title ? `${options.title} · Everyhand` : "Everyhand"),
};

export default function AppNavigationContainer(props) {
  const { direction } = useTranslation();
  const { background, surface } = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card: surface } }),
    [background, surface],
  );
  return (
    <NavigationContainer
      theme={theme}
      direction={direction}
      documentTitle={DOCUMENT_TITLE}
      {...props}
    />
  );
}
