import { reportChangeSchema, reportInputSchema } from "../../common/trust.js";
import { idSchema, parseInput, timestampSchema } from "../../common/validation.js";
import { requireRole } from "../lib/access.js";
import { createOnce } from "../lib/idempotency.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { createRateLimit } from "../lib/rateLimits.js";
import { findOwnReport, listReports } from "./reportQueries.js";
import { createReport, resolveReport } from "./reports.js";

const MAX_REPORTS_PER_HOUR = 200;

export function registerReportRoutes(app, { database, realtime, redis }) {
  const requireAdmin = requireRole("admin");
  const reportLimit = createRateLimit({
    name: "reports",
    maxCount: MAX_REPORTS_PER_HOUR,
    windowSeconds: 3600,
    redis,
  });

  app.post("/reports", async (request, response) => {
    const input = parseInput(reportInputSchema, request.body);
    const reporterId = request.user.id;
    await reportLimit.countEvent(reporterId);
    const claim = { id: input.id, type: "report", userId: reporterId };
    const reportId = await createOnce(database, claim, (transaction, id) =>
      createReport(transaction, realtime, { ...input, id, reporterId }),
    );
    response.status(201).json(await findOwnReport(database, reporterId, reportId));
  });

  app.get("/reports", requireAdmin, async (request, response) => {
    const page = parsePage(request.query, [timestampSchema, idSchema]);
    const reports = await listReports(database, request.user.id, page);
    response.json(buildPage(reports, page, (report) => [report.createdAt, report.id]));
  });

  app.patch("/reports/:id", requireAdmin, async (request, response) => {
    const { state } = parseInput(reportChangeSchema, request.body);
    const resolution = { adminId: request.user.id, reportId: request.params.id, state };
    await database.runTransaction((transaction) =>
      resolveReport(transaction, realtime, resolution),
    );
    response.json({ id: request.params.id, state });
  });
}
