import BellOff from "lucide-react-native/icons/bell-off";
import { View } from "react-native";
import { NOTICE_CATEGORIES } from "../../../common/notifications";
import { toggleValue } from "../../helpers/lists";
import { useIsPushDeclined } from "../../hooks/notifications/useNoticeSettings";
import useTranslation from "../../hooks/useTranslation";
import DateField from "../DateField";
import Notice from "../Notice";
import Panel from "../Panel";
import SectionLabel from "../SectionLabel";
import SwitchRow from "../SwitchRow";

const DEFAULT_QUIET_HOURS = { start: "22:00", end: "06:00" };

export default function NoticeSettingsForm({ settings, onChange }) {
  const { t } = useTranslation();
  const { isEnabled, mutedCategories, quietHours } = settings;
  const isDeclined = useIsPushDeclined(isEnabled);

  const renderTimeField = (name, label) => (
    <DateField
      mode="time"
      className="flex-1"
      label={label}
      value={quietHours[name]}
      disabled={!isEnabled}
      onChange={(time) => time && onChange({ quietHours: { ...quietHours, [name]: time } })}
    />
  );

  return (
    <>
      {isDeclined && <Notice tone="warning" icon={BellOff} message={t("notices.declined")} />}
      <Panel>
        <SwitchRow
          label={t("notices.enabled")}
          hint={t("notices.enabledHint")}
          value={isEnabled}
          onChange={(value) => onChange({ isEnabled: value })}
        />
      </Panel>
      <Panel>
        <SectionLabel>{t("notices.categoriesTitle")}</SectionLabel>
        <View>
          {NOTICE_CATEGORIES.map((category) => (
            <SwitchRow
              key={category}
              label={t(`notices.categories.${category}`)}
              value={!mutedCategories.includes(category)}
              disabled={!isEnabled}
              onChange={() => onChange({ mutedCategories: toggleValue(mutedCategories, category) })}
            />
          ))}
        </View>
      </Panel>
      <Panel>
        <SwitchRow
          label={t("notices.quietHours")}
          hint={t("notices.quietHoursHint")}
          value={quietHours !== null}
          disabled={!isEnabled}
          onChange={(value) => onChange({ quietHours: value ? DEFAULT_QUIET_HOURS : null })}
        />
        {quietHours && (
          <View className="flex-row gap-3">
            {renderTimeField("start", t("notices.quietStart"))}
            {renderTimeField("end", t("notices.quietEnd"))}
          </View>
        )}
      </Panel>
    </>
  );
}
