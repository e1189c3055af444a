import { lazy, useState } from "react";
import { getLoadedChunk, loadLazyChunk } from "../lazyChunkLoader";

/** A component that renders the screen `name` of src/screens/index.js. */
export default function createLazyScreen(name) {
  const loadModule = (chunk) => chunk?.SCREEN_LOADERS[name]();
  const SuspendingScreen = lazy(() => loadLazyChunk().then(loadModule));

  return function LazyScreen(props) {
    // `lazy` suspends even when the chunk has loaded, and React then keeps the spinner for 300 ms.
    const [Screen] = useState(() => loadModule(getLoadedChunk())?.default ?? SuspendingScreen);
    return <Screen {...props} />;
  };
}
