import { randomUUID } from "node:crypto";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { printAsync } from "expo-print";
import {
  createGroup,
  createUser,
  expectText,
  fillField,
  pressAlertButton,
  pressButton,
  pressControl,
  renderApp,
} from "./support/app";
import { stubDocumentPicker } from "./support/deviceFiles";

async function openConsole(path) {
  const admin = await createUser({ role: "admin" });
  await renderApp({ user: admin, path });
  return admin;
}

const expectPrinted = (text) =>
  waitFor(() =>
    expect(printAsync).toHaveBeenLastCalledWith({ html: expect.stringContaining(text) }),
  );

test("a user created from the overview gets a temporary password", async () => {
  await openConsole("admin");
  await pressButton("New user");
  await fillField("Display name", "Maria Santos");
  await fillField("Username", randomUUID());
  await pressButton("Create user");
  await expectText(/^\w{4}-\w{4}-\w{4}$/);
});

test("a deactivation shows in the user's history", async () => {
  const user = await createUser({ displayName: "Dieter Schulz" });
  await openConsole("admin/users");
  await fillField("Search people", user.username);
  await pressButton(new RegExp(user.username));
  await pressButton("Deactivate");
  pressAlertButton("Deactivate");
  await screen.findByText("Reactivate");
  await pressButton("History");
  await expectText("Deactivated Dieter Schulz");
});

test("a person is added to a new group", async () => {
  const admin = await openConsole("admin/groups");
  await pressButton("New group");
  await fillField("Name", randomUUID());
  await pressButton("Save");
  await pressButton("Add people");
  await fillField("Search name or username", admin.username);
  fireEvent.press(await screen.findByRole("checkbox", { name: new RegExp(admin.username) }));
  await pressButton("Add 1 person");
  await expectText("1 person");
});

test.each(["channel", "resource"])("a new %s shows in its list", async (kind) => {
  const name = randomUUID();
  await openConsole(`admin/${kind}s`);
  await fillField(`Search ${kind}s`, name);
  await pressButton(`New ${kind}`);
  await fillField("Name", name);
  await pressButton("Save");
  await expectText(name);
});

test("the company's time zone is chosen by searching for a city", async () => {
  await openConsole("admin/company");
  await pressButton(/^Time zone/);
  await fillField("Search by city", "new y");
  await pressControl("radio", "America/New York");
  expect(await screen.findByLabelText("Time zone: America/New York")).toBeOnTheScreen();
});

test("a picked staff list is imported and its letter printed", async () => {
  await openConsole("admin/import");
  stubDocumentPicker([{ name: "staff.csv", content: `username,name\n${randomUUID()},Ana Pop` }]);
  await pressButton("Choose file");
  await pressButton("Import 1 person");
  await pressButton("Print 1 letter");
  await expectPrinted("Welcome, Ana Pop");
});

test("a reissued letter keeps markup in a name as text", async () => {
  const group = await createGroup();
  const admin = await createUser({ role: "admin" });
  await admin.api.post("/users", {
    username: randomUUID(),
    displayName: "<b>Ben</b>",
    groupIds: [group.id],
  });
  await renderApp({ user: admin, path: `admin/letters?groupId=${group.id}` });
  await pressButton("Issue new letters");
  await pressButton("Print 1 letter");
  await expectPrinted("Welcome, &lt;b&gt;Ben&lt;/b&gt;");
});
