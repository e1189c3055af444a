import { useState } from "react";

/** Whether `condition` has been true in any render of the component so far. */
export default function useHasBeenTrue(condition) {
  const [hasBeenTrue, setHasBeenTrue] = useState(condition);
  if (condition && !hasBeenTrue) setHasBeenTrue(true);
  return hasBeenTrue;
}
