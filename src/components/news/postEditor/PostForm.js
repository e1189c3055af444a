import { useRoute } from "@react-navigation/native";
import { useRef } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { Platform, View } from "react-native";
import { findPreviewError } from "../../../../common/newsInput";
import { markAsLocal } from "../../../helpers/postForm";
import usePostEditor from "../../../hooks/news/usePostEditor";
import useTranslation from "../../../hooks/useTranslation";
import FormField from "../../FormField";
import DropZone from "../../media/DropZone";
import PeopleField from "../../people/PeopleField";
import Screen from "../../Screen";
import ScrollBody from "../../ScrollBody";
import AttachmentsField from "./AttachmentsField";
import BodyField from "./BodyField";
import ChannelField from "./ChannelField";
import PostOptions from "./PostOptions";
import PreviewField from "./PreviewField";
import PublishBar from "./PublishBar";
import SaveProblem from "./SaveProblem";
import SaveStatus from "./SaveStatus";

/** The editor of one edit `session`. `channels` are those that the user may publish in. */
export default function PostForm({ title, session, channels, onRestart }) {
  const { t } = useTranslation();
  const editor = usePostEditor(session, channels.length === 1 ? channels[0].id : null);
  const { form } = editor;
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const channelId = useWatch({ control: form.control, name: "channelId" });
  const hasBeenSaved = Boolean(useRoute().params?.id);
  const scrollRef = useRef(null);
  const bodyOffset = useRef(0);
  const scope = channelId ? { channelId } : {};

  function appendFiles(name, files) {
    form.setValue(name, [...form.getValues(name), ...files.map(markAsLocal)]);
  }

  /** The first picture or video fills an empty preview; all other files become attachments. */
  function addDroppedFiles(files) {
    const previewFile = !form.getValues("preview") && files.find((file) => !findPreviewError(file));
    if (previewFile) form.setValue("preview", markAsLocal(previewFile));
    appendFiles(
      "attachments",
      files.filter((file) => file !== previewFile),
    );
  }

  // Phones move a focused TextInput above the keyboard, but not a focused web view.
  function scrollToBody() {
    if (Platform.OS !== "web") scrollRef.current.scrollTo({ y: bodyOffset.current });
  }

  return (
    <Screen
      isPlain
      title={title}
      end={hasBeenSaved && !editor.isDirty && <SaveStatus editor={editor} />}
    >
      <DropZone onFiles={addDroppedFiles}>
        <ScrollBody ref={scrollRef}>
          <FormField form={form} name="channelId" component={ChannelField} channels={channels} />
          <FormField form={form} name="title" label={t("common.title")} />
          <View
            className="z-10"
            onLayout={(event) => (bodyOffset.current = event.nativeEvent.layout.y)}
          >
            <FormField
              form={form}
              name="bodyHtml"
              component={BodyField}
              scope={scope}
              getLocalImages={() => form.getValues("bodyImages")}
              onImages={(files) => appendFiles("bodyImages", files)}
              onOtherFiles={addDroppedFiles}
              onFocus={scrollToBody}
            />
          </View>
          <FormField form={form} name="preview" component={PreviewField} />
          <FormField
            form={form}
            name="attachments"
            component={AttachmentsField}
            error={errors.attachmentIds?.message}
          />
          <FormField
            form={form}
            name="people"
            component={PeopleField}
            label={t("news.taggedPeople")}
            hint={t("news.editor.peopleHint")}
            error={errors.mentionedUserIds?.message}
            scope={scope}
          />
          <PostOptions form={form} />
        </ScrollBody>
        <PublishBar session={session} isSubmitting={isSubmitting} onSubmit={editor.submitPost}>
          <SaveProblem editor={editor} errors={errors} onRestart={onRestart} />
        </PublishBar>
      </DropZone>
    </Screen>
  );
}
