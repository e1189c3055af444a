import * as z from "zod/mini";
import { companyInputSchema } from "../../common/company.js";
import { createFieldError, parseInput } from "../../common/validation.js";
import { findEveryoneGroupId, requireRole } from "../lib/access.js";
import { findCompany, findTimeZoneName, listTimeZones, updateCompany } from "./companyQueries.js";
import { runStaffChange } from "./staffChange.js";

const companyChangesSchema = z.partial(companyInputSchema);

async function applyCompanyChanges({ transaction, realtime, recordAction }, changes) {
  const company = await findCompany(transaction);
  const fields = Object.keys(changes).filter((field) => changes[field] !== company[field]);
  if (fields.length === 0) return;
  await updateCompany(transaction, changes);
  await recordAction({ action: "companyUpdated", details: { fields } });
  const groupIds = [await findEveryoneGroupId(transaction)];
  transaction.afterCommit(() => realtime.emitChange({ groupIds }, ["me"]));
}

export function registerCompanyRoutes(app, services) {
  const { database, settings } = services;
  const requireAdmin = requireRole("admin");
  let timeZones;

  async function fetchCompany() {
    return { ...(await findCompany(database)), publicUrl: settings.publicUrl ?? null };
  }

  app.get("/company", requireAdmin, async (request, response) => {
    response.json(await fetchCompany());
  });

  app.get("/company/time-zones", requireAdmin, async (request, response) => {
    timeZones ??= await listTimeZones(database);
    response.json({ items: timeZones, next: null });
  });

  app.patch("/company", requireAdmin, async (request, response) => {
    const changes = parseInput(companyChangesSchema, request.body);
    if (changes.timeZone) {
      changes.timeZone = await findTimeZoneName(database, changes.timeZone);
      if (!changes.timeZone) throw createFieldError("timeZone");
    }
    await runStaffChange(services, request.user.id, (context) =>
      applyCompanyChanges(context, changes),
    );
    response.json(await fetchCompany());
  });
}
