export const SCENE_OPTIONS = { headerShown: false };

/** The native stack hides covered screens and restores their state itself. */
export default function Scene({ children }) {
  return children;
}
