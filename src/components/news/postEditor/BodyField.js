import { lazy, Suspense, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { isImage } from "../../../../common/media";
import { findPeople } from "../../../hooks/people/findPeople";
import useColors from "../../../hooks/useColors";
import useTranslation from "../../../hooks/useTranslation";
import { loadImageUrl } from "../../../libs/news/imageUrl";
import { reportUserInput } from "../../../libs/userInput";
import Field from "../../Field";
import LoadingState from "../../LoadingState";
import AttachButton from "../../media/AttachButton";
import DropZone from "../../media/DropZone";
import createRichTextCss from "../richTextCss";

const RichTextEditor = lazy(() => import("../richTextEditor/RichTextEditor"));

// On phones the text scrolls inside a web view of fixed height, so that the toolbar stays in view.
const WEB_VIEW_OPTIONS = {
  containerStyle: { flex: 0, height: 340 },
  nestedScrollEnabled: true,
  contentInsetAdjustmentBehavior: "never",
};

/** The editor as the trigger of an AttachButton: its toolbar calls `onPress` to pick pictures. */
function EditorFrame({
  editorRef,
  onPress,
  onChange,
  label: _label,
  isBusy: _isBusy,
  ...editorProps
}) {
  const { t, direction } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();

  function handleChange(html) {
    reportUserInput();
    onChange(html);
  }

  return (
    <View className="min-h-72 rounded-2xl border border-border">
      <Suspense fallback={<LoadingState />}>
        <RichTextEditor
          ref={editorRef}
          dom={WEB_VIEW_OPTIONS}
          colors={colors}
          contentCss={createRichTextCss(colors, fontScale)}
          direction={direction}
          labels={{ ...t("news.richText", { returnObjects: true }), done: t("common.done") }}
          onChange={handleChange}
          onAddImage={onPress}
          {...editorProps}
        />
      </Suspense>
    </View>
  );
}

/** The rich text. Pictures added to it go to `onImages`, other dropped files to `onOtherFiles`. */
export default function BodyField({
  value,
  onChange,
  error,
  scope,
  getLocalImages,
  onImages,
  onOtherFiles,
  onFocus,
}) {
  const { t } = useTranslation();
  const editorRef = useRef(null);

  function addFiles(files) {
    const images = files.filter(isImage);
    onOtherFiles(files.filter((file) => !isImage(file)));
    if (images.length === 0) return;
    onImages(images);
    editorRef.current?.insertImages(images.map((image) => image.id));
  }

  function loadImage(mediaId) {
    const localFile = getLocalImages().find((image) => image.id === mediaId);
    return loadImageUrl(mediaId, localFile);
  }

  return (
    <Field label={t("news.richText.body")} error={error}>
      <DropZone className="w-full" onFiles={addFiles}>
        <AttachButton
          isMultiple
          accept={["image"]}
          onFiles={addFiles}
          Trigger={EditorFrame}
          editorRef={editorRef}
          html={value}
          onChange={onChange}
          onFocus={onFocus}
          loadImage={loadImage}
          searchPeople={(search) => findPeople(search, scope)}
        />
      </DropZone>
    </Field>
  );
}
