import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import Presentation from "lucide-react-native/icons/presentation";
import Video from "lucide-react-native/icons/video";
import { View } from "react-native";
import { getMediaKind } from "../../../common/media";
import IconTile from "../IconTile";
import MediaImage from "./MediaImage";

const DEFAULT_TILE = { icon: FileText, tone: "muted" };
const TILES_BY_KIND = {
  image: { icon: Images, tone: "brand" },
  video: { icon: Video, tone: "brand" },
  legacyVideo: { icon: Video, tone: "brand" },
  pdf: { icon: FileText, tone: "danger" },
  document: { icon: FileText, tone: "info" },
  spreadsheet: { icon: FileSpreadsheet, tone: "success" },
  presentation: { icon: Presentation, tone: "warning" },
};

/** A tile for the kind of `file`, covered by its thumbnail or by `children` once they have loaded. */
export default function FileIcon({ file, children }) {
  return (
    <View aria-hidden className="overflow-hidden rounded-xl">
      <IconTile {...(TILES_BY_KIND[getMediaKind(file)] ?? DEFAULT_TILE)} />
      <View className="absolute inset-0">
        {file.hasThumbnail ? <MediaImage mediaId={file.id} size="small" /> : children}
      </View>
    </View>
  );
}
