// Phones receive new releases from their app store, so there is nothing to watch or reload.

export function watchReleases() {}
export function checkForRelease() {}
export function applyPendingRelease() {}
export const blockReload = () => () => {};
