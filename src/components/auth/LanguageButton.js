import Globe from "lucide-react-native/icons/globe";
import { useState } from "react";
import { LANGUAGE_OPTIONS } from "../../constants/languageOptions";
import useTranslation from "../../hooks/useTranslation";
import { chooseLanguage } from "../../libs/i18n";
import { showErrorToast } from "../../libs/toast";
import Chip from "../Chip";
import OptionSheet from "../OptionSheet";

export default function LanguageButton() {
  const { t, language } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { label } = LANGUAGE_OPTIONS.find((option) => option.value === language);
  return (
    <>
      <Chip
        icon={Globe}
        label={label}
        aria-label={`${t("common.language")}: ${label}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t("common.language")}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(language) => chooseLanguage(language).catch(showErrorToast)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
