import { useEffect, useState } from "react";
import { Animated, Platform, View } from "react-native";

const SPRING = { damping: 20, stiffness: 220, useNativeDriver: Platform.OS !== "web" };

/** The tint behind the active tab's icon. It springs to `offset` along `transformName`. */
export default function ActivePill({ transformName, offset, tabWidth }) {
  const [position] = useState(() => new Animated.Value(offset));
  useEffect(() => {
    const animation = Animated.spring(position, { toValue: offset, ...SPRING });
    animation.start();
    return () => animation.stop();
  }, [position, offset]);

  return (
    <Animated.View
      style={{ position: "absolute", width: tabWidth, transform: [{ [transformName]: position }] }}
    >
      <View className="mt-2 h-8 w-14 self-center rounded-full bg-tint" />
    </Animated.View>
  );
}
