import { useEffect } from "react";
import { View } from "react-native";
import "../assets/theme/browser.css";
import useTranslation from "../hooks/useTranslation";
import ConfirmDialog from "./ConfirmDialog.web";

export default function PlatformRoot({ children }) {
  const { language, direction } = useTranslation();

  // Dialogs render outside this view, so the document needs the direction as well.
  useEffect(() => {
    Object.assign(document.documentElement, { lang: language, dir: direction });
  }, [language, direction]);

  return (
    <View dir={direction} className="flex-1">
      {children}
      <ConfirmDialog />
    </View>
  );
}
