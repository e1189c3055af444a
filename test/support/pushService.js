/** A PushService whose notices a test opens on demand, with `emit(notification)`. */
export function createTestPushService({ isGranted = true } = {}) {
  const callbacks = new Set();
  const pushService = {
    isEnabled: false,
    register: async () => isGranted,
    onNotification(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
    setEnabled(isEnabled) {
      pushService.isEnabled = isEnabled;
    },
    emit: (notification) => callbacks.forEach((callback) => callback(notification)),
  };
  return pushService;
}
