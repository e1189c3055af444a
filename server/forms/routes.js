import * as z from "zod/mini";
import { formChangesSchema, formInputSchema } from "../../common/forms.js";
import { idSchema, parseInput } from "../../common/validation.js";
import { requireRole } from "../lib/access.js";
import { requireFound } from "../lib/errors.js";
import { createOnce } from "../lib/idempotency.js";
import { buildPage, parsePage } from "../lib/paging.js";
import { registerEntryRoutes } from "./entryRoutes.js";
import { changeForm, createForm, removeForm } from "./lifecycle.js";
import { findForm, listForms } from "./queries.js";

export function registerForms(app, { database, realtime }) {
  app.get("/forms", async ({ query, user }, response) => {
    const page = parsePage(query, [z.string(), idSchema]);
    const forms = await listForms(database, user.id, page);
    response.json(buildPage(forms, page, (form) => [form.title, form.id]));
  });

  app.post("/forms", requireRole("editor"), async ({ body, user }, response) => {
    const input = parseInput(formInputSchema, body);
    const claim = { id: input.id, type: "form", userId: user.id };
    const formId = await createOnce(database, claim, (transaction, id) =>
      createForm(transaction, realtime, { user, input: { ...input, id } }),
    );
    response.status(201).json(requireFound(await findForm(database, user.id, formId)));
  });

  app.get("/forms/:id", async ({ params, user }, response) => {
    response.json(requireFound(await findForm(database, user.id, params.id)));
  });

  app.patch("/forms/:id", async ({ body, params, user }, response) => {
    const changes = parseInput(formChangesSchema, body);
    const form = await database.runTransaction((transaction) =>
      changeForm(transaction, realtime, { user, formId: params.id, changes }),
    );
    response.json(form);
  });

  app.delete("/forms/:id", async ({ params, user }, response) => {
    await database.runTransaction((transaction) =>
      removeForm(transaction, realtime, { user, formId: params.id }),
    );
    response.sendStatus(204);
  });

  registerEntryRoutes(app, { database, realtime });
}
