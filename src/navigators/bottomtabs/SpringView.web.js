import { View } from "react-native";

/** Animated has no native driver in browsers. A CSS transition runs off the main thread. */
export default function SpringView({ transformName, offset, style, children }) {
  return (
    <View
      className="transition-transform duration-300 ease-[cubic-bezier(0.3,1.25,0.6,1)] motion-reduce:transition-none"
      style={[style, { transform: `${transformName}(${offset}px)` }]}
    >
      {children}
    </View>
  );
}
