/** Browsers resize the page for the keyboard themselves. */
export default function KeyboardArea({ children }) {
  return children;
}
