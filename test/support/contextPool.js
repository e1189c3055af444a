export const CONTEXT_POOL_ARGUMENTS = [
  // A new page joins the renderer process of its context's idle page.
  "--process-per-site",
  // Bytecode outlives a page. Optimized code does not, and a test ends before it repays its cost.
  "--js-flags=--no-flush-bytecode --no-maglev --no-turbofan",
];

/**
 * Browser contexts for `origin` that are emptied and used again. Each keeps one idle page open, so
 * that its renderer process survives with the app's bytecode, which saves a third of a page load.
 */
export function createContextPool(origin, createContext) {
  const idleEntries = [];
  const activeEntries = [];

  async function createEntry() {
    const context = await createContext();
    const idlePage = await context.newPage();
    await idlePage.goto(`${origin}/app/metadata.json`);
    return { context, idlePage, devTools: await context.newCDPSession(idlePage) };
  }

  async function acquireContext() {
    const entry = idleEntries.pop() ?? (await createEntry());
    activeEntries.push(entry);
    return entry.context;
  }

  async function releaseEntry(entry) {
    const { context, idlePage, devTools } = entry;
    // `page.clock` applies to the whole context and cannot be uninstalled.
    const hasRealClock = await idlePage.evaluate(() => String(Date.now).includes("[native code]"));
    if (!hasRealClock) return context.close();

    const testPages = context.pages().filter((page) => page !== idlePage);
    await Promise.all(testPages.map((page) => page.close()));
    await Promise.all([
      context.setOffline(false),
      context.unrouteAll(),
      context.clearPermissions(),
    ]);
    await devTools.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" });
    // A cached file would hide a missing download from an offline test. The second command empties
    // the renderer's memory cache.
    await devTools.send("Network.clearBrowserCache");
    await devTools.send("Network.setCacheDisabled", { cacheDisabled: true });
    idleEntries.push(entry);
  }

  async function releaseContexts() {
    while (activeEntries.length > 0) await releaseEntry(activeEntries.pop());
  }

  return { acquireContext, releaseContexts };
}
