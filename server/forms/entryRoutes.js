import * as z from "zod/mini";
import { ApiError, ERRORS } from "../../common/errors.js";
import { ENTRY_STATES, entryChangesSchema, entryEnvelopeSchema } from "../../common/forms.js";
import { idSchema, parseInput, timestampSchema } from "../../common/validation.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { sendAnswerExport } from "../questions/answerExport.js";
import { changeEntry, requireEntry, submitEntry } from "./entries.js";
import { createEntryExport } from "./entryExport.js";
import { listOwnedForms, listReceivedEntries, listSentEntries } from "./entryQueries.js";
import { findForm } from "./queries.js";

const entriesQuerySchema = z.object({
  box: z._default(z.enum(["sent", "received"]), "sent"),
  formId: z.optional(idSchema),
  state: z.optional(z.enum(ENTRY_STATES)),
});

async function readEntryPage(database, userId, query) {
  const { box, formId, state } = parseInput(entriesQuerySchema, query);
  const page = parsePage(query, [timestampSchema, idSchema]);
  const listEntries = box === "received" ? listReceivedEntries : listSentEntries;
  const entries = await listEntries(database, userId, { formId, state, page });
  return buildPage(entries, page, (entry) => [entry.createdAt, entry.id]);
}

export function registerEntryRoutes(app, { database, realtime }) {
  app.get("/form-entries", async ({ query, user }, response) => {
    response.json(await readEntryPage(database, user.id, query));
  });

  app.get("/form-entries/summary", async ({ user }, response) => {
    response.json({ forms: await listOwnedForms(database, user.id) });
  });

  app.get("/form-entries/:entryId", async ({ params, user }, response) => {
    response.json(await requireEntry(database, { user, entryId: params.entryId }));
  });

  app.get("/forms/:id/entries", async ({ params, query, user }, response) => {
    const form = requireFound(await findForm(database, user.id, params.id));
    const box = form.ownerId === user.id ? "received" : "sent";
    response.json(await readEntryPage(database, user.id, { ...query, box, formId: form.id }));
  });

  app.post("/forms/:id/entries", async ({ body, params, user }, response) => {
    const envelope = parseInput(entryEnvelopeSchema, body);
    const scope = { user, formId: params.id };
    const claim = { id: envelope.id, type: "formEntry", userId: user.id };
    const entryId = await createOnce(database, claim, (transaction, id) =>
      submitEntry(transaction, realtime, { ...scope, id, formVersion: envelope.formVersion, body }),
    );
    response.status(201).json(await requireEntry(database, { ...scope, entryId }));
  });

  app.get("/forms/:id/entries/:entryId", async ({ params, user }, response) => {
    const scope = { user, formId: params.id, entryId: params.entryId };
    response.json(await requireEntry(database, scope));
  });

  app.patch("/forms/:id/entries/:entryId", async ({ body, params, user }, response) => {
    const changes = parseInput(entryChangesSchema, body);
    const scope = { user, formId: params.id, entryId: params.entryId };
    const entry = await database.runTransaction((transaction) =>
      changeEntry(transaction, realtime, { ...scope, changes }),
    );
    response.json(entry);
  });

  app.get("/forms/:id/entries.csv", async (request, response) => {
    const form = requireFound(await findForm(database, request.user.id, request.params.id));
    if (form.ownerId !== request.user.id) throw new ApiError(ERRORS.forbidden);
    await sendAnswerExport(request, response, await createEntryExport(database, form));
  });
}
