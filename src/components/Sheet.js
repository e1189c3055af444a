import useLayout from "../hooks/useLayout";
import BottomPanel from "./BottomPanel";
import Dialog from "./Dialog";

/**
 * A bottom sheet on phones and a dialog on wider screens, open while mounted. It takes `title`,
 * `onClose` and `children`, which it pads and scrolls. With `isTall` it has a fixed height instead,
 * and the children bring their own list.
 */
export default function Sheet(props) {
  return useLayout().hasRail ? <Dialog {...props} /> : <BottomPanel {...props} />;
}
