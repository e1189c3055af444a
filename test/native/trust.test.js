import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import {
  createUser,
  fillField,
  pressAlertButton,
  pressButton,
  queryRows,
  renderApp,
} from "./support/app";
import { readDeviceFile } from "./support/deviceFiles";

async function receiveCard(recipient) {
  const input = { recipientId: recipient.id, design: 1, message: "An insult" };
  return (await (await createUser()).api.post("/cards", input)).data;
}

test("a card is reported with a reason", async () => {
  const user = await createUser();
  const card = await receiveCard(user);
  await renderApp({ user, path: `cards/${card.id}` });
  await pressButton("Actions");
  await pressButton("Report");
  await fillField("Reason", "Rude");
  await pressButton("Send report");
  await screen.findByText("Report sent");
  const reports = await queryRows("SELECT reason FROM reports WHERE target_id = $1", [card.id]);
  expect(reports).toEqual([{ reason: "Rude" }]);
});

test("an admin dismisses a report", async () => {
  const reporter = await createUser();
  const admin = await createUser({ role: "admin" });
  const target = { type: "card", id: (await receiveCard(reporter)).id };
  const { data: report } = await reporter.api.post("/reports", { target });
  await renderApp({ user: admin, path: "admin/reports" });
  // The server is shared, so the list can also hold the reports of other tests.
  const panel = within(await screen.findByTestId(`report-${report.id}`));
  fireEvent.press(panel.getByRole("button", { name: "Dismiss" }));
  pressAlertButton("Dismiss");
  await screen.findByText("Report closed");
  const reports = await queryRows("SELECT state FROM reports WHERE id = $1", [report.id]);
  expect(reports).toEqual([{ state: "dismissed" }]);
});

test("an admin erases a deactivated person", async () => {
  const admin = await createUser({ role: "admin" });
  const user = await createUser();
  await admin.api.patch(`/users/${user.id}`, { status: "deactivated" });
  await renderApp({ user: admin, path: `admin/users/${user.id}` });
  await pressButton("Erase");
  pressAlertButton("Erase");
  await screen.findByText("Person erased");
  expect((await admin.api.get(`/people/${user.id}`)).data.isErased).toBe(true);
});

test("the data export goes to the share sheet", async () => {
  const user = await createUser();
  await renderApp({ user, path: "more" });
  await pressButton(/^Who can see what/);
  await pressButton("Download my data");
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri] = shareAsync.mock.calls.at(-1);
  expect(Buffer.from(readDeviceFile(uri)).toString()).toContain(user.username);
});
