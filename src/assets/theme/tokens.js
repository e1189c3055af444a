/** Every colour of the app. tailwind.config.js turns each token into classes such as `bg-surface`. */
export const THEMES = {
  light: {
    background: "#F3F4F6",
    surface: "#FFFFFF",
    field: "#F3F4F6",
    border: "#E5E7EB",
    outline: "#858D9B",
    content: "#111827",
    muted: "#596273",
    brand: "#C2410C",
    "on-brand": "#FFFFFF",
    accent: "#F97316",
    tint: "#FFEDD5",
    bubble: "#115E59",
    "on-bubble": "#FFFFFF",
    badge: "#DC2626",
    "on-badge": "#FFFFFF",
    scrim: "#000000",
    "on-scrim": "#FFFFFF",
    success: "#166534",
    "success-tint": "#DCFCE7",
    warning: "#92400E",
    "warning-tint": "#FEF3C7",
    danger: "#B91C1C",
    "danger-tint": "#FEE2E2",
    info: "#1D4ED8",
    "info-tint": "#DBEAFE",
  },
  dark: {
    background: "#0B0F17",
    surface: "#171D29",
    field: "#252D3C",
    border: "#2F3848",
    outline: "#727C8D",
    content: "#F3F4F6",
    muted: "#A3ACBA",
    brand: "#FB923C",
    "on-brand": "#1F1206",
    accent: "#F97316",
    tint: "#3B2314",
    bubble: "#115E59",
    "on-bubble": "#FFFFFF",
    badge: "#DC2626",
    "on-badge": "#FFFFFF",
    scrim: "#000000",
    "on-scrim": "#FFFFFF",
    success: "#4ADE80",
    "success-tint": "#12301F",
    warning: "#FBBF24",
    "warning-tint": "#382A0C",
    danger: "#FCA5A5",
    "danger-tint": "#40191C",
    info: "#93C5FD",
    "info-tint": "#172A4D",
  },
};

const TINT_TOKENS = { brand: "tint", muted: "field" };

/** The token of the pale background that text in `tone` stands on. */
export function getTintToken(tone) {
  return TINT_TOKENS[tone] ?? `${tone}-tint`;
}
