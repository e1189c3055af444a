import { useRef, useState } from "react";
import { flushSync } from "react-dom";
import { View } from "react-native";
import ZoomControls from "./ZoomControls.web";

/** A scrolling area for `children(zoom)`, whose centre stays in view when the zoom changes. */
export default function ZoomArea({ label, children, ...controlProps }) {
  const [zoom, setZoom] = useState(1);
  const scrollerRef = useRef(null);

  function changeZoom(nextZoom) {
    const scroller = scrollerRef.current;
    const direction = getComputedStyle(scroller).direction === "rtl" ? -1 : 1;
    const halfWidth = (direction * scroller.clientWidth) / 2;
    const halfHeight = scroller.clientHeight / 2;
    const centerX = (scroller.scrollLeft + halfWidth) / scroller.scrollWidth;
    const centerY = (scroller.scrollTop + halfHeight) / scroller.scrollHeight;
    flushSync(() => setZoom(nextZoom));
    scroller.scrollTo(
      centerX * scroller.scrollWidth - halfWidth,
      centerY * scroller.scrollHeight - halfHeight,
    );
  }

  return (
    <View className="flex-1">
      <View
        ref={scrollerRef}
        role="region"
        aria-label={label}
        tabIndex={0}
        className="flex-1 overflow-auto"
      >
        {children(zoom)}
      </View>
      <ZoomControls zoom={zoom} onZoom={changeZoom} {...controlProps} />
    </View>
  );
}
