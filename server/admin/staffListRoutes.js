import { promisify } from "node:util";
import multer from "multer";
import { userFilterSchema } from "../../common/admin.js";
import { importOptionsSchema, MAX_IMPORT_MEGABYTES } from "../../common/adminImport.js";
import { createFieldError, parseInput } from "../../common/validation.js";
import { requireRole } from "../lib/access.js";
import { sendCsv } from "../lib/csv.js";
import { runStaffChange } from "./staffChange.js";
import { applyImport, requireNoProblems } from "./staffList/applyImport.js";
import { createTooLargeError } from "./staffList/errors.js";
import { EXPORT_HEADER, generateExportBatches, TEMPLATE_HEADER } from "./staffList/exportRows.js";
import { planImport } from "./staffList/planImport.js";
import { readTableIsolated } from "./staffList/readTableIsolated.js";
import { addBulkCredentials } from "./temporaryPasswords.js";
import { countUsers } from "./userQueries.js";

const parseUpload = promisify(
  multer({ limits: { fileSize: MAX_IMPORT_MEGABYTES * 1024 * 1024, files: 1, fields: 10 } }).single(
    "file",
  ),
);

async function receiveFile(request, response) {
  try {
    await parseUpload(request, response);
  } catch (error) {
    throw error.code === "LIMIT_FILE_SIZE" ? createTooLargeError() : createFieldError("file");
  }
  if (!request.file) throw createFieldError("file", { code: "required" });
  return request.file.buffer;
}

export function registerStaffListRoutes(app, services) {
  const { database, realtime } = services;
  const requireAdmin = requireRole("admin");

  app.post("/users/import", requireAdmin, async (request, response) => {
    const bytes = await receiveFile(request, response);
    const options = parseInput(importOptionsSchema, { ...request.body, ...request.query });
    const table = await readTableIsolated(bytes, options);
    const { result: preview } = await planImport(database, table, request.user.id);
    if (!options.apply) return response.json(preview);

    requireNoProblems(preview);
    // Hashing takes far longer than the writes, so it happens before the transaction opens.
    const newUsers = await addBulkCredentials(preview.created, { realtime, response });
    const result = await runStaffChange(services, request.user.id, (context) =>
      applyImport(context, table, newUsers),
    );
    response.json(result);
  });

  app.get("/users/template.csv", requireAdmin, async (request, response) => {
    await sendCsv(response, {
      fileName: "staff-template.csv",
      language: request.user.language,
      header: TEMPLATE_HEADER,
      rowBatches: [],
    });
  });

  app.get("/users/export.csv", requireAdmin, async (request, response) => {
    const filter = parseInput(userFilterSchema, request.query);
    await runStaffChange(services, request.user.id, async ({ transaction, recordAction }) => {
      const rowCount = await countUsers(transaction, filter);
      await recordAction({ action: "staffExported", details: { rowCount } });
    });
    await sendCsv(response, {
      fileName: "staff.csv",
      language: request.user.language,
      header: EXPORT_HEADER,
      rowBatches: generateExportBatches(database, filter),
    });
  });
}
