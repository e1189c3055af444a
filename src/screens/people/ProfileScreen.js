import { getBaseLanguage } from "../../../common/languages";
import WriteStatus from "../../components/outbox/WriteStatus";
import DisplayNameForm from "../../components/people/DisplayNameForm";
import PhotoEditor from "../../components/people/PhotoEditor";
import Screen from "../../components/Screen";
import ScrollBody from "../../components/ScrollBody";
import SelectField from "../../components/SelectField";
import SwitchRow from "../../components/SwitchRow";
import { LANGUAGE_OPTIONS } from "../../constants/languageOptions";
import { updateProfile, useProfileWrites } from "../../hooks/people/profileWrites";
import { useCurrentUser } from "../../hooks/people/useCurrentUser";
import useTranslation from "../../hooks/useTranslation";

export default function ProfileScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const writes = useProfileWrites();
  return (
    <Screen isPlain title={t("people.profile")}>
      <ScrollBody>
        <PhotoEditor />
        <DisplayNameForm />
        <SelectField
          label={t("people.preferredLanguage")}
          hint={t("people.preferredLanguageHint")}
          options={[{ value: "", label: t("people.deviceLanguage") }, ...LANGUAGE_OPTIONS]}
          value={getBaseLanguage(user.preferredLanguage ?? "")}
          onChange={(language) => updateProfile({ preferredLanguage: language || null })}
        />
        <SwitchRow
          label={t("people.alwaysTranslate")}
          hint={t("people.alwaysTranslateHint")}
          value={user.alwaysTranslate}
          onChange={(alwaysTranslate) => updateProfile({ alwaysTranslate })}
        />
        <WriteStatus write={writes.at(-1)} />
      </ScrollBody>
    </Screen>
  );
}
