// A phone runs one instance of the app, so there is nothing to coordinate.

export const runExclusive = (name, task) => task();
export const subscribeToOtherTabs = () => () => {};
export const warnBeforeClose = () => () => {};
