import adminRoutes from "./adminRoutes";
import authRoutes from "./authRoutes";
import cardsRoutes from "./cardsRoutes";
import chatsRoutes from "./chatsRoutes";
import documentsRoutes from "./documentsRoutes";
import formsRoutes from "./formsRoutes";
import moreRoutes from "./moreRoutes";
import newsRoutes from "./newsRoutes";
import plannerRoutes from "./plannerRoutes";
import searchRoutes from "./searchRoutes";
import surveysRoutes from "./surveysRoutes";
import trustRoutes from "./trustRoutes";

/**
 * Every signed-in screen, as `{ name, path, component, minimumRole?, options? }` with one of:
 * - `tab: { icon, labelKey, useBadgeCount? }` for the first screen of a tab;
 * - `parent`, the screen that Back leads to after a deep link. A parent's path has no parameters.
 */
export const ROUTES = [
  ...newsRoutes,
  ...chatsRoutes,
  ...plannerRoutes,
  ...documentsRoutes,
  ...moreRoutes,
  ...authRoutes,
  ...surveysRoutes,
  ...formsRoutes,
  ...cardsRoutes,
  ...searchRoutes,
  ...trustRoutes,
  ...adminRoutes,
];

export const TAB_ROUTES = ROUTES.filter((route) => route.tab);

export const getTabName = (rootRouteName) => `${rootRouteName}Tab`;
