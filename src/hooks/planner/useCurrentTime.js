import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { getMinuteOfDay, toDay } from "../../helpers/planner/days";

const POLL_INTERVAL_MS = 15_000;

function subscribeToClock(onChange) {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  // Phones suspend timers while the app is in the background.
  const subscription = AppState.addEventListener("change", onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

const getToday = () => toDay(new Date());
const getCurrentMinute = () => getMinuteOfDay(new Date(), getToday());

export const useToday = () => useSyncExternalStore(subscribeToClock, getToday);
export const useCurrentMinute = () => useSyncExternalStore(subscribeToClock, getCurrentMinute);
