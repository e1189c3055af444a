/** Browsers cache and decode images themselves, so expo-image would only add to the download. */
export default function FillImage({ source, alt, contentFit, onLoad, onError }) {
  return (
    <img
      // A recycled list row must not show the previous picture while the next one loads.
      key={source.uri}
      src={source.uri}
      alt={alt}
      loading="lazy"
      decoding="async"
      draggable={false}
      className="absolute inset-0 h-full w-full"
      style={{ objectFit: contentFit }}
      onLoad={onLoad}
      onError={onError}
    />
  );
}
