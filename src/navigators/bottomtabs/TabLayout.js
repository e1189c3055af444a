/** Phones use the navigator's own view, which detaches inactive tabs natively. */
export default function TabLayout({ children }) {
  return children;
}
