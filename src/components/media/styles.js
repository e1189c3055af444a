/** For components that take no `className`. */
export const FILL_STYLE = { width: "100%", height: "100%" };
