import { useEffect, useEffectEvent, useRef, useState } from "react";
import { View } from "react-native";
import useTranslation from "../../hooks/useTranslation";
import { renderPdfPage } from "../../libs/media/pdfDocument.web";
import { FILL_STYLE } from "./styles";

const A4_ASPECT_RATIO = 210 / 297;

function useIsOnScreen(elementRef) {
  const [isOnScreen, setIsOnScreen] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver(
      (entries) => setIsOnScreen(entries.at(-1).isIntersecting),
      { scrollMargin: "600px" },
    );
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, [elementRef]);
  return isOnScreen;
}

/** One page, which holds a canvas only while it is on or near the screen. */
export default function PdfPage({ pdf, pageNumber, width, onError }) {
  const { t } = useTranslation();
  const frameRef = useRef(null);
  const isOnScreen = useIsOnScreen(frameRef);
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const frame = frameRef.current;
    if (!isOnScreen) {
      frame.replaceChildren();
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;

    function showPage({ canvas, text }) {
      if (signal.aborted) return;
      // Screen readers read the fallback content of a canvas.
      canvas.textContent = text;
      Object.assign(canvas.style, FILL_STYLE);
      frame.replaceChildren(canvas);
      setAspectRatio(canvas.width / canvas.height);
    }

    renderPdfPage(pdf, { pageNumber, width, signal }).then(showPage, () => {
      if (!signal.aborted) reportError();
    });
    return () => controller.abort();
  }, [isOnScreen, pageNumber, pdf, width]);

  return (
    <View
      ref={frameRef}
      role="group"
      aria-label={t("media.page", { number: pageNumber, total: pdf.numPages })}
      className="mx-auto bg-surface shadow shadow-scrim/20"
      style={{ width, height: width / aspectRatio }}
    />
  );
}
