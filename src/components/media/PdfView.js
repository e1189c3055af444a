import { openURL } from "expo-linking";
import Pdf from "react-native-pdf";
import useColors from "../../hooks/useColors";

function openWebLink(url) {
  if (/^https?:\/\//i.test(url)) openURL(url);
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
