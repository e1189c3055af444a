/** Joins the truthy arguments into one `className`. */
export function joinClasses(...classNames) {
  return classNames.filter(Boolean).join(" ");
}
