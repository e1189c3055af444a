import { purgeExpiredItems } from "./binQueries.js";
import { registerDocumentRoutes } from "./documentRoutes.js";
import { lockTreeExclusive } from "./folderQueries.js";
import { registerFolderRoutes } from "./folderRoutes.js";

export const PURGE_BIN_JOB = "documents.purgeBin";

export function registerDocuments(app, services) {
  function purgeBin() {
    return services.database.runTransaction(async (transaction) => {
      await lockTreeExclusive(transaction);
      await purgeExpiredItems(transaction);
    });
  }

  services.jobs.register(PURGE_BIN_JOB, purgeBin, { cron: "17 * * * *" });
  registerFolderRoutes(app, services);
  registerDocumentRoutes(app, services);
}
