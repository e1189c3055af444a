import Eye from "lucide-react-native/icons/eye";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { View } from "react-native";
import useTranslation from "../../hooks/useTranslation";
import FilterChips from "../FilterChips";
import FormField from "../FormField";
import Panel from "../Panel";
import GroupsField from "../people/GroupsField";
import ScrollBody from "../ScrollBody";
import IntroPanel from "./IntroPanel";

/**
 * The editor of a survey or a form: title, description and audience of `form`, then `settings` and
 * `children`. Its second tab shows `renderPreview(values)`.
 */
export default function EditorBody({ form, settings, renderPreview, children }) {
  const { t } = useTranslation();
  const [mode, setMode] = useState("edit");
  const modes = [
    { value: "edit", icon: Pencil, label: t("common.edit") },
    { value: "preview", icon: Eye, label: t("questions.preview") },
  ];
  const values = form.getValues();
  return (
    <>
      <FilterChips label={t("questions.view")} options={modes} value={mode} onChange={setMode} />
      {/* Hidden instead of unmounted, which keeps the scroll position. */}
      <View className={mode === "edit" ? "flex-1" : "hidden"}>
        <ScrollBody>
          <Panel>
            <FormField form={form} name="title" label={t("common.title")} />
            <FormField multiline form={form} name="description" label={t("common.description")} />
            <FormField
              form={form}
              name="audienceGroupIds"
              component={GroupsField}
              label={t("common.audience")}
            />
            {settings}
          </Panel>
          {children}
        </ScrollBody>
      </View>
      {mode === "preview" && (
        <ScrollBody>
          <IntroPanel title={values.title || t("common.title")} description={values.description} />
          {renderPreview(values)}
        </ScrollBody>
      )}
    </>
  );
}
