import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { openPdfDocument } from "../../libs/media/pdfDocument.web";
import LoadingState from "../LoadingState";
import PdfPage from "./PdfPage.web";
import ZoomArea from "./ZoomArea.web";

const MAX_PAGE_WIDTH = 860;
const HORIZONTAL_MARGIN = 32;

export default function PdfView({ uri, label, onError }) {
  const [pdf, setPdf] = useState(null);
  const [areaWidth, setAreaWidth] = useState(0);
  const reportError = useEffectEvent(onError);
  const pageWidth = Math.min(areaWidth - HORIZONTAL_MARGIN, MAX_PAGE_WIDTH);

  useEffect(() => {
    const controller = new AbortController();
    openPdfDocument(uri, controller.signal).then(setPdf, () => {
      if (!controller.signal.aborted) reportError();
    });
    return () => controller.abort();
  }, [uri]);

  function handleLayout({ nativeEvent }) {
    // A covered screen has no width, and must keep its pages and scroll position.
    if (nativeEvent.layout.width > 0) setAreaWidth(nativeEvent.layout.width);
  }

  const renderPages = (zoom) => (
    <View className="gap-3 pb-20 pt-4">
      {Array.from({ length: pdf.numPages }, (_, index) => (
        <PdfPage
          key={index}
          pdf={pdf}
          pageNumber={index + 1}
          width={pageWidth * zoom}
          onError={onError}
        />
      ))}
    </View>
  );

  return (
    <View className="flex-1" onLayout={handleLayout}>
      {pdf && pageWidth > 0 ? <ZoomArea label={label}>{renderPages}</ZoomArea> : <LoadingState />}
    </View>
  );
}
