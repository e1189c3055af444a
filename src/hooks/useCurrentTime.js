import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { getMinuteOfDay, toDay } from "../helpers/days";

const POLL_INTERVAL_MS = 15_000;

// Every row with a date subscribes, so they share one timer.
const listeners = new Set();
let stopClock;

function startClock() {
  const notifyListeners = () => listeners.forEach((listener) => listener());
  const timer = setInterval(notifyListeners, POLL_INTERVAL_MS);
  // Phones suspend timers while the app is in the background.
  const subscription = AppState.addEventListener("change", notifyListeners);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function subscribeToClock(listener) {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock();
  };
}

const getToday = () => toDay(new Date());
const getCurrentMinute = () => getMinuteOfDay(new Date(), getToday());

export const useToday = () => useSyncExternalStore(subscribeToClock, getToday);
export const useCurrentMinute = () => useSyncExternalStore(subscribeToClock, getCurrentMinute);
