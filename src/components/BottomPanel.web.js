import Dialog from "./Dialog";

/** @gorhom/bottom-sheet has no text input, focus trap or Escape key in browsers. */
export default function BottomPanel(props) {
  return <Dialog isDocked {...props} />;
}
