import assert from "node:assert/strict";
import { after, test } from "node:test";
import { MAX_REPORT_REASON_LENGTH } from "../../../common/trust.js";
import { getStatus, listIds } from "../../support/apiReads.js";
import { startTestServer } from "../../support/testServer.js";
import { createCard } from "../cards/fixtures.js";
import {
  createConversation,
  getMessagePath,
  listMessageTexts,
  sendMessage,
} from "../chats/fixtures.js";
import { createNewsFixture } from "../news/fixtures.js";
import { listNotificationKinds, listNotifications } from "../notifications/fixtures.js";
import { createReport, findListedReport, findTablesContaining } from "./fixtures.js";

const server = await startTestServer();
const admin = await server.createUser({ role: "admin" });
after(() => server.stop());

const resolveReport = (report, state) => admin.patch(`/reports/${report.id}`, { state });

async function createReportedMessage(text = "Insult") {
  const conversation = await createConversation(server);
  const { sender, recipient, chat } = conversation;
  const file = await sender.uploadFile("note.txt", "Note");
  const message = await sendMessage(sender, chat, text, { attachmentIds: [file.id] });
  const report = await createReport(recipient, "message", message, { reason: "Rude" });
  return { ...conversation, file, message, report };
}

test("an admin sees the reported message with its author, files and reason", async () => {
  const { sender, file, report } = await createReportedMessage();
  const { text, author, attachments, reason } = await findListedReport(admin, report);
  assert.deepEqual(
    [text, author.id, attachments[0].id, reason],
    ["Insult", sender.id, file.id, "Rude"],
  );
});

test("a report reveals neither the reporter, the chat nor the quoted message", async () => {
  const { sender, recipient, chat } = await createConversation(server);
  const quoted = await sendMessage(recipient, chat, "Quoted text");
  const message = await sendMessage(sender, chat, "Reply", { replyToId: quoted.id });
  const report = await createReport(recipient, "message", message);
  const json = JSON.stringify([
    await findListedReport(admin, report),
    (await admin.get("/notifications")).body,
  ]);
  const hiddenValues = [recipient.id, recipient.displayName, chat.id, quoted.id, quoted.text];
  assert.deepEqual(
    hiddenValues.filter((value) => json.includes(value)),
    [],
  );
});

test("a report grants no access to the chat", async () => {
  const { chat } = await createReportedMessage();
  assert.equal(await getStatus(admin, `/chats/${chat.id}/messages`), 404);
});

test("the snapshot keeps its text after an edit", async () => {
  const { sender, message, report } = await createReportedMessage();
  await sender.patch(getMessagePath(message), { text: "Harmless" });
  assert.equal((await findListedReport(admin, report)).text, "Insult");
});

test("after a withdrawal, only admins can read the reported file", async () => {
  const { sender, recipient, message, file } = await createReportedMessage();
  await sender.delete(getMessagePath(message));
  assert.equal(await getStatus(admin, `/media/${file.id}`), 200);
  assert.equal(await getStatus(recipient, `/media/${file.id}`), 404);
});

test("dismissing keeps the message", async () => {
  const { recipient, chat, report } = await createReportedMessage();
  await resolveReport(report, "dismissed");
  assert.deepEqual(await listMessageTexts(recipient, chat), ["Insult"]);
});

test("dismissing ends the admin's access to the snapshot and its file", async () => {
  const { file, report } = await createReportedMessage();
  await resolveReport(report, "dismissed");
  assert.equal(await findListedReport(admin, report), undefined);
  assert.equal(await getStatus(admin, `/media/${file.id}`), 404);
});

test("removing a message leaves its text in no table", async () => {
  const { report } = await createReportedMessage("Unrepeatable insult");
  await resolveReport(report, "removed");
  assert.deepEqual(await findTablesContaining(server.database, ["Unrepeatable insult"]), []);
});

test("an admin outside the audience removes a reported comment", async () => {
  const { editor, reader, createPost } = await createNewsFixture(server);
  const commentsPath = `/news/${(await createPost()).id}/comments`;
  const comment = await editor.create(commentsPath, { text: "Insult" });
  await resolveReport(await createReport(reader, "comment", comment), "removed");
  assert.deepEqual(await listIds(reader, commentsPath), []);
});

test("an admin removes a reported private card", async () => {
  const recipient = await server.createUser();
  const card = await createCard(await server.createUser(), recipient);
  await resolveReport(await createReport(recipient, "card", card), "removed");
  assert.equal(await getStatus(recipient, `/cards/${card.id}`), 404);
});

test("removing succeeds when the comment's post is already deleted", async () => {
  const { editor, reader, createPost } = await createNewsFixture(server);
  const post = await createPost();
  const comment = await editor.create(`/news/${post.id}/comments`, { text: "Insult" });
  const report = await createReport(reader, "comment", comment);
  await editor.delete(`/news/${post.id}`);
  assert.equal((await resolveReport(report, "removed")).status, 200);
});

test("removing closes the other reports of the same item", async () => {
  const { recipient, message, report } = await createReportedMessage();
  const secondReport = await createReport(recipient, "message", message);
  await resolveReport(report, "removed");
  assert.equal(await findListedReport(admin, secondReport), undefined);
});

test("only one of two concurrent resolutions succeeds", async () => {
  const { report } = await createReportedMessage();
  const responses = await Promise.all(
    ["removed", "dismissed"].map((state) => resolveReport(report, state)),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 404]);
});

for (const [state, expectedAction] of [
  ["removed", "messageRemoved"],
  ["dismissed", "reportDismissed"],
]) {
  test(`the audit log records ${expectedAction}`, async () => {
    const { sender, report } = await createReportedMessage();
    await resolveReport(report, state);
    const [entry] = (await admin.get(`/audit-entries?userId=${sender.id}`)).body.items;
    assert.deepEqual([entry.action, entry.actor.id], [expectedAction, admin.id]);
  });
}

test("admins are notified of a report", async () => {
  const { report } = await createReportedMessage();
  const [notification] = await listNotifications(admin);
  assert.deepEqual(notification.target, { type: "report", id: report.id });
});

test("the author and the reporter are notified of a removal", async () => {
  const { sender, recipient, report } = await createReportedMessage();
  await resolveReport(report, "removed");
  assert.deepEqual(await listNotificationKinds(sender), ["contentRemoved"]);
  assert.deepEqual(await listNotificationKinds(recipient), ["reportUpheld"]);
});

test("an admin cannot resolve a report of their own card while another admin exists", async () => {
  const author = await server.createUser({ role: "admin" });
  const recipient = await server.createUser();
  const report = await createReport(recipient, "card", await createCard(author, recipient));
  assert.equal((await author.patch(`/reports/${report.id}`, { state: "dismissed" })).status, 404);
});

test("a replayed request does not reopen a resolved report", async () => {
  const { recipient, message, report } = await createReportedMessage();
  await resolveReport(report, "dismissed");
  const replayedReport = await createReport(recipient, "message", message, { id: report.id });
  assert.equal(replayedReport.state, "dismissed");
});

test("a reason above the length limit is refused", async () => {
  const { recipient, report } = await createReportedMessage();
  const reason = "x".repeat(MAX_REPORT_REASON_LENGTH + 1);
  const { body } = await recipient.post("/reports", { target: report.target, reason });
  assert.equal(body.fields.reason.code, "too_long");
});
