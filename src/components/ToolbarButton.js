import useLayout from "../hooks/useLayout";
import Button from "./Button";
import IconButton from "./IconButton";

/** A Button that shows only its icon at phone width. */
export default function ToolbarButton({ variant = "primary", isCompact, ...props }) {
  const { hasRail } = useLayout();
  if (hasRail) return <Button variant={variant} isCompact={isCompact} {...props} />;
  return <IconButton isPrimary={variant === "primary"} {...props} />;
}
