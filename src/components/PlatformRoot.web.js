import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import "../assets/theme/browser.css";
import useDirection from "../hooks/useDirection";
import ConfirmDialog from "./ConfirmDialog.web";

export default function PlatformRoot({ children }) {
  const { i18n } = useTranslation();
  const language = i18n.language ?? "en";
  const direction = useDirection();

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
