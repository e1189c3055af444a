import { useMemo, useReducer, useRef, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { WebView } from "react-native-webview";
import { extractImageIds, LINK_PATTERN, replaceImageSources } from "../../../common/richText";
import useColors from "../../hooks/useColors";
import { loadImageUrl } from "../../libs/news/imageUrl";
import { openLink } from "../../libs/openLink";
import createRichTextCss from "./richTextCss";

// A web view ignores the app's certificate pins, so its page may make no request at all.
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";
const INITIAL_HEIGHT = 48;

const PAGE_SCRIPT = `
  const sendMessage = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  const content = document.querySelector(".rich-text");
  new ResizeObserver(() => sendMessage({ height: content.offsetHeight })).observe(content);
  content.addEventListener("click", (event) => {
    event.preventDefault();
    sendMessage({ url: event.target.closest("a")?.href, mediaId: event.target.dataset.mediaId });
  });
  true;`;

function buildPage(html, css) {
  const content = replaceImageSources(html, (mediaId) => `data-media-id="${mediaId}"`);
  return `<!doctype html>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">
    <style>body { margin: 0; -webkit-text-size-adjust: none; } ${css}</style>
    <div class="rich-text" dir="auto">${content}</div>`;
}

function buildImageScript(mediaId, dataUrl) {
  return `
    for (const image of document.querySelectorAll('[data-media-id="${mediaId}"]')) {
      image.src = ${JSON.stringify(dataUrl)};
    }
    true;`;
}

/** Shows `html`, which the server has sanitized, in a web view as tall as its content. */
export default function RichTextView({ html, onImagePress }) {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const webViewRef = useRef(null);
  const [height, setHeight] = useState(INITIAL_HEIGHT);
  // The system ends a web view's process under memory pressure, which leaves the view blank.
  const [restartCount, restartWebView] = useReducer((count) => count + 1, 0);
  const source = useMemo(
    () => ({ html: buildPage(html, createRichTextCss(colors, fontScale)) }),
    [colors, fontScale, html],
  );

  async function insertImages() {
    for (const mediaId of extractImageIds(html)) {
      const dataUrl = await loadImageUrl(mediaId);
      if (dataUrl) webViewRef.current?.injectJavaScript(buildImageScript(mediaId, dataUrl));
    }
  }

  function handleMessage(event) {
    const message = JSON.parse(event.nativeEvent.data);
    if (message.height) setHeight(message.height);
    else if (LINK_PATTERN.test(message.url ?? "")) openLink(message.url);
    else if (message.mediaId) onImagePress(message.mediaId);
  }

  return (
    <View style={{ height }}>
      <WebView
        key={restartCount}
        ref={webViewRef}
        testID="post-body"
        source={source}
        originWhitelist={["*"]}
        onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
        injectedJavaScript={PAGE_SCRIPT}
        onMessage={handleMessage}
        onLoadEnd={insertImages}
        onContentProcessDidTerminate={restartWebView}
        onRenderProcessGone={restartWebView}
        scrollEnabled={false}
        allowsLinkPreview={false}
        textZoom={100}
        style={{ backgroundColor: "transparent" }}
      />
    </View>
  );
}
