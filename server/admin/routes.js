import * as z from "zod/mini";
import { idSchema, parseInput } from "../../common/validation.js";
import { requireRole } from "../lib/access.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { listAuditEntries } from "./audit.js";
import { registerCompanyRoutes } from "./companyRoutes.js";
import { registerGroupRoutes } from "./groupRoutes.js";
import { registerStaffListRoutes } from "./staffListRoutes.js";
import { registerUserRoutes } from "./userRoutes.js";

const AUDIT_SORT_KEY = [z.int()];
const auditQuerySchema = z.object({ userId: z.optional(idSchema) });

export function registerAdmin(app, services) {
  registerCompanyRoutes(app, services);
  registerGroupRoutes(app, services);
  // Before the user routes, because /users/:id would match /users/export.csv.
  registerStaffListRoutes(app, services);
  registerUserRoutes(app, services);

  app.get("/audit-entries", requireRole("admin"), async (request, response) => {
    const { userId } = parseInput(auditQuerySchema, request.query);
    const page = parsePage(request.query, AUDIT_SORT_KEY);
    const entries = await listAuditEntries(services.database, { userId, page });
    response.json(buildPage(entries, page, (entry) => [entry.seq]));
  });
}
