import { useEffect } from "react";
import Toast from "react-native-toast-message";
import { useSelector } from "react-redux";
import { refreshSession } from "../../api/auth";
import { i18n } from "../../libs/i18n";
import { startIdleTimer } from "../../libs/idleTimer";
import { signOut } from "../../libs/session";
import { watchUserInput } from "../../libs/userInput";

const showLastingToast = (message) => Toast.show({ type: "info", text1: message, autoHide: false });

function toggleWarning(isWarning) {
  if (isWarning) showLastingToast(i18n.t("auth.idleWarning"));
  else Toast.hide();
}

async function signOutIdleUser() {
  await signOut({ keepsUnsentInput: true });
  // Nobody is at the device, so the explanation stays until the next input.
  showLastingToast(i18n.t("auth.idleSignedOut"));
  const stopWatching = watchUserInput(() => {
    stopWatching();
    Toast.hide();
  });
}

/** Ends a session without `keepSignedIn` after a period without user input. */
export default function useIdleSignOut() {
  const hasIdleTimeout = useSelector(
    ({ session }) => session.status === "signedIn" && !session.keepSignedIn,
  );
  useEffect(() => {
    if (!hasIdleTimeout) return undefined;
    const timer = startIdleTimer({
      // Reading and chatting send no request, which the server would count as idle time.
      onHeartbeat: () => refreshSession().catch(() => {}),
      onWarningChange: toggleWarning,
      onTimeout: signOutIdleUser,
    });
    const stopWatching = watchUserInput(timer.recordInput);
    return () => {
      stopWatching();
      timer.stop();
    };
  }, [hasIdleTimeout]);
}
