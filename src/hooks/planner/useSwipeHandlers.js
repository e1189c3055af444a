import { useMemo } from "react";
import { PanResponder } from "react-native";
import useTranslation from "../useTranslation";

const CAPTURE_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

/** View properties that call `onStep` with 1 for a swipe to the next page, and -1 for one back. */
export default function useSwipeHandlers(onStep) {
  const isRightToLeft = useTranslation().direction === "rtl";
  return useMemo(() => {
    const responder = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (event, { dx, dy }) =>
        Math.abs(dx) > CAPTURE_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderRelease(event, { dx }) {
        if (Math.abs(dx) >= SWIPE_DISTANCE) onStep(Math.sign(isRightToLeft ? dx : -dx));
      },
    });
    return responder.panHandlers;
  }, [onStep, isRightToLeft]);
}
