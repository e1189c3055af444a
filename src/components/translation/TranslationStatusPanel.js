import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { LANGUAGES } from "../../../common/languages";
import useTranslationStatus from "../../hooks/translation/useTranslationStatus";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Panel from "../Panel";
import QueryState from "../QueryState";
import StatusPill from "../StatusPill";

const isReady = (language) => language.isSource && language.isTarget;

function LanguageStatus({ language }) {
  const { t } = useTranslation();
  if (isReady(language)) {
    return <StatusPill tone="success" icon={Check} label={t("translation.status.ready")} />;
  }
  if (language.isSource || language.isTarget) {
    return <StatusPill tone="warning" label={t("translation.status.oneDirection")} />;
  }
  return <StatusPill label={t("translation.status.notInstalled")} />;
}

function LanguageRow({ language }) {
  const name = LANGUAGES.find(({ code }) => code === language.code)?.name;
  return (
    <View
      role="listitem"
      className="min-h-11 flex-row items-center justify-between gap-3 border-t border-border"
    >
      <AppText className="shrink">{name ?? language.code.toUpperCase()}</AppText>
      <LanguageStatus language={language} />
    </View>
  );
}

function InstallHint({ languages }) {
  const { t } = useTranslation();
  const missingCodes = languages.filter((language) => !isReady(language)).map(({ code }) => code);
  if (missingCodes.length === 0) return null;
  return (
    <View className="gap-1 rounded-xl bg-field p-3">
      <AppText variant="small" tone="muted">
        {t("translation.status.installHint")}
      </AppText>
      <AppText selectable variant="label" style={{ writingDirection: "ltr" }}>
        {`npm run models ${missingCodes.join(" ")}`}
      </AppText>
    </View>
  );
}

/** Shows an admin which languages the server can translate. */
export default function TranslationStatusPanel() {
  const { t } = useTranslation();
  const query = useTranslationStatus();
  return (
    <Panel>
      <View className="gap-1">
        <AppText role="heading" aria-level={2} variant="heading">
          {t("translation.status.title")}
        </AppText>
        <AppText variant="small" tone="muted">
          {t("translation.status.hint")}
        </AppText>
      </View>
      <QueryState query={query}>
        {({ languages }) => (
          <>
            <View role="list">
              {languages.map((language) => (
                <LanguageRow key={language.code} language={language} />
              ))}
            </View>
            <InstallHint languages={languages} />
          </>
        )}
      </QueryState>
    </Panel>
  );
}
