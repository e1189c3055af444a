import Pdf from "react-native-pdf";
import useColors from "../../hooks/useColors";
import { openLink } from "../../libs/openLink";

function openWebLink(url) {
  if (/^https?:\/\//i.test(url)) openLink(url);
}

/** The pages of the local PDF at `uri`. */
export default function PdfView({ uri, label, onError }) {
  const colors = useColors();
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      accessibilityLabel={label}
      style={{ flex: 1, backgroundColor: colors.background }}
      onPressLink={openWebLink}
      onError={onError}
    />
  );
}
