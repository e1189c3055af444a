import { useEffect, useState } from "react";
import { Animated } from "react-native";

const SPRING = { damping: 20, stiffness: 220, useNativeDriver: true };

/** A view that springs to `offset` along `transformName`. */
export default function SpringView({ transformName, offset, style, children }) {
  const [position] = useState(() => new Animated.Value(offset));
  useEffect(() => {
    const animation = Animated.spring(position, { toValue: offset, ...SPRING });
    animation.start();
    return () => animation.stop();
  }, [position, offset]);

  return (
    <Animated.View style={[style, { transform: [{ [transformName]: position }] }]}>
      {children}
    </Animated.View>
  );
}
