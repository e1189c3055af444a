import { useState } from "react";
import { ScrollView, View } from "react-native";
import { getMediaKind } from "../../../common/media";
import { useLocalCopy, useTextPreview } from "../../hooks/media/useMediaContent";
import useTranslation from "../../hooks/useTranslation";
import AppText from "../AppText";
import Notice from "../Notice";
import Panel from "../Panel";
import ProgressBar from "../ProgressBar";
import QueryState from "../QueryState";
import Touchable from "../Touchable";
import FullImage from "./FullImage";
import ImageViewer from "./ImageViewer";
import NoPreview from "./NoPreview";
import PdfView from "./PdfView";
import VideoPlayer from "./VideoPlayer";

function ImagePreview({ file }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t("media.openNamed", { name: file.name })}
        className="flex-1"
        onPress={() => setIsOpen(true)}
      >
        <FullImage file={file} size="medium" />
      </Touchable>
      {isOpen && <ImageViewer files={[file]} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function VideoPreview({ file }) {
  return <VideoPlayer fillsParent file={file} />;
}

function TextPreview({ file }) {
  const { t } = useTranslation();
  return (
    <QueryState query={useTextPreview(file.id)}>
      {({ text, isTruncated }) => (
        <ScrollView
          tabIndex={0}
          contentContainerClassName="w-full max-w-reading gap-3 self-center p-4"
        >
          {isTruncated && <Notice message={t("media.textTruncated")} />}
          <Panel>
            <AppText selectable>{text}</AppText>
          </Panel>
        </ScrollView>
      )}
    </QueryState>
  );
}

function PdfPreview({ file }) {
  const { t } = useTranslation();
  const { query, fraction } = useLocalCopy(file);
  const [hasFailed, setHasFailed] = useState(false);
  // Damaged and password-protected files end here.
  if (hasFailed) return <NoPreview file={file} />;
  if (query.isPending && fraction > 0) {
    return (
      <View className="w-40 flex-1 justify-center self-center">
        <ProgressBar label={t("common.loading")} fraction={fraction} />
      </View>
    );
  }
  return (
    <QueryState query={query}>
      {(uri) => <PdfView uri={uri} label={file.name} onError={() => setHasFailed(true)} />}
    </QueryState>
  );
}

const PREVIEWS_BY_KIND = {
  image: ImagePreview,
  video: VideoPreview,
  text: TextPreview,
  pdf: PdfPreview,
};

export const hasPreview = (file) => getMediaKind(file) in PREVIEWS_BY_KIND;

/** Fills its parent with the stored `file`, or with a download button when it has no preview. */
export default function FilePreview({ file }) {
  const Preview = PREVIEWS_BY_KIND[getMediaKind(file)] ?? NoPreview;
  return (
    <View className="flex-1">
      <Preview key={file.id} file={file} />
    </View>
  );
}
