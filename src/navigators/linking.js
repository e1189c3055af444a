import { findFocusedRoute, getPathFromState, getStateFromPath } from "@react-navigation/native";
import { getLinkingURL } from "expo-linking";
import { Linking } from "react-native";
import { SERVER_URL } from "../constants/serverUrl";
import { getTabName, ROUTES, TAB_ROUTES } from "./stack/routes";

const PREFIXES = ["everyhand://", SERVER_URL];
const BASE_PATH = "app";

// A screen has one address whichever tab's stack it stands in, so paths use a flat configuration.
const FLAT_CONFIG = {
  path: BASE_PATH,
  screens: Object.fromEntries(ROUTES.map(({ name, path }) => [name, path])),
};

/** The navigation state that shows `route` above its parents, in their tab. */
function buildState(route) {
  const routes = [route];
  const findParent = () => ROUTES.find(({ name }) => name === routes[0].name).parent;
  while (findParent()) routes.unshift({ name: findParent() });
  return {
    routes: [{ name: getTabName(routes[0].name), state: { index: routes.length - 1, routes } }],
  };
}

function parsePath(path) {
  const { name, params } = getStateFromPath(path, FLAT_CONFIG)?.routes[0] ?? TAB_ROUTES[0];
  return buildState({ name, params });
}

function formatPath(state) {
  const { name, params = {} } = findFocusedRoute(state);
  // A tab has no nested state until its stack first changes.
  const screenName = TAB_ROUTES.find((route) => getTabName(route.name) === name)?.name ?? name;
  const setParams = Object.entries(params).filter(
    ([, value]) => value !== undefined && value !== null,
  );
  return getPathFromState(
    { routes: [{ name: screenName, params: Object.fromEntries(setParams) }] },
    FLAT_CONFIG,
  );
}

export const SIGNED_IN_LINKING = {
  prefixes: PREFIXES,
  getStateFromPath: parsePath,
  getPathFromState: formatPath,
};

// Read before the sign-in screen replaces the address, so that a deep link survives signing in.
let launchUrl = getLinkingURL();

/** The state for the address that the app was launched with, or for the first tab. */
export function getLaunchState() {
  const prefix = PREFIXES.find((candidate) => launchUrl?.startsWith(candidate));
  return parsePath(prefix ? launchUrl.slice(prefix.length).split("#")[0] : "");
}

/** Makes the next user who signs in start at the first tab. */
export function clearLaunchUrl() {
  launchUrl = null;
}

/** Keeps a link that a phone opens during sign-in, so that it shows afterwards. */
function subscribeWhileSignedOut(listener) {
  const subscription = Linking.addEventListener("url", ({ url }) => {
    launchUrl = url;
    listener(url);
  });
  return () => subscription.remove();
}

export function createSignedOutLinking(routes) {
  const screens = Object.fromEntries(routes.map(({ name, path }) => [name, path]));
  return {
    prefixes: PREFIXES,
    subscribe: subscribeWhileSignedOut,
    config: { path: BASE_PATH, initialRouteName: routes[0].name, screens },
  };
}
