import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useTranslation from "../../hooks/useTranslation";

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;

/** The line that holds a bubble: swiping it replies, and a long press opens the actions. */
export default function MessageControls({ isOwn, isEnabled, onOpenActions, onReply, children }) {
  const { direction } = useTranslation();
  const directionSign = direction === "rtl" ? -1 : 1;
  const distance = useSharedValue(0);
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: distance.get() * directionSign }],
  }));

  const swipe = Gesture.Pan()
    .withTestId("messageSwipe")
    .enabled(isEnabled)
    .activeOffsetX(ACTIVATION_DISTANCE * directionSign)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => {
      distance.set(Math.min(Math.max(event.translationX * directionSign, 0), REPLY_DISTANCE));
    })
    .onEnd(() => {
      if (distance.get() === REPLY_DISTANCE) scheduleOnRN(onReply);
      distance.set(withSpring(0));
    });
  const longPress = Gesture.LongPress()
    .withTestId("messageLongPress")
    .enabled(isEnabled)
    .onStart(() => {
      scheduleOnRN(onOpenActions);
    });

  return (
    <GestureDetector gesture={Gesture.Race(swipe, longPress)}>
      <Animated.View style={swipeStyle}>
        <View className={isOwn ? "flex-row-reverse" : "flex-row"}>{children}</View>
      </Animated.View>
    </GestureDetector>
  );
}
