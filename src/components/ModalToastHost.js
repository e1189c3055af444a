import { useEffect } from "react";
import { showCurrentToast } from "../libs/toast";
import ToastHost from "./ToastHost";

/** Shows toasts in a Modal, which covers the app's own host. A toast outlasts the Modal. */
export default function ModalToastHost() {
  useEffect(() => showCurrentToast, []);
  return <ToastHost />;
}
