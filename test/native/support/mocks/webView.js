// Jest cannot run a page, so these stand in for the two components that are web views on phones.

jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ injectJavaScript: WebView.injectJavaScript }));
    return require("react/jsx-runtime").jsx(View, props);
  }
  WebView.injectJavaScript = jest.fn();
  return { WebView };
});

jest.mock("../../../../src/components/news/richTextEditor/RichTextEditor", () => ({
  __esModule: true,
  default: ({ html, labels, onChange }) =>
    require("react/jsx-runtime").jsx(require("react-native").TextInput, {
      "aria-label": labels.body,
      value: html,
      onChangeText: onChange,
    }),
}));
