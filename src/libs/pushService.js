import { createContext } from "react";

/**
 * The PushService that the entry point passed to App, if any. It shows notices through the
 * operating system:
 *
 * - `register()` asks for permission once, and resolves to whether it is granted.
 * - `onNotification(callback)` calls `callback({ target, source })` when the user opens a notice,
 *   and returns a function that unsubscribes.
 * - `setEnabled(isEnabled, settings)` starts or stops notices. While enabled, the service shows
 *   those that `isNoticeAllowed(settings, …)` accepts.
 */
export const PushServiceContext = createContext(undefined);
