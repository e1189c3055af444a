import { screen } from "@testing-library/react-native";
import {
  createUser,
  expectText,
  fillField,
  pressAlertButton,
  pressButton,
  renderApp,
} from "./support/app";

async function receiveCard(recipient, visibility) {
  const sender = await createUser({ displayName: "Jörg Maier" });
  const input = { recipientId: recipient.id, design: 2, message: "Well done", visibility };
  return (await sender.api.post("/cards", input)).data;
}

test("the profile saves a new display name", async () => {
  const user = await createUser();
  await renderApp({ user, path: "more" });
  await pressButton(/Name, photo and language/);
  await fillField("Display name", "Renée Neu");
  await pressButton("Save");
  await screen.findByText("Saved");
  expect((await user.api.get("/me")).data.displayName).toBe("Renée Neu");
});

test("a card is sent from a colleague's profile", async () => {
  const displayName = `Colleague ${process.pid}-${Date.now()}`;
  const colleague = await createUser({ displayName });
  await renderApp({ user: await createUser(), path: "people" });
  await fillField("Search people", displayName);
  await pressButton(new RegExp(displayName));
  await pressButton("Send a card");
  await fillField("Message", "Thank you");
  await pressButton("Send card");
  await screen.findByRole("radio", { name: "Sent", checked: true });
  expect((await colleague.api.get("/cards?box=received")).data.items).toHaveLength(1);
});

test("a notification opens its card", async () => {
  const user = await createUser();
  await receiveCard(user, "private");
  await renderApp({ user, path: "notifications" });
  await pressButton(/Jörg Maier sent you a card/);
  await expectText("Well done");
});

test("the recipient takes a card off the wall", async () => {
  const user = await createUser();
  const card = await receiveCard(user, "public");
  await renderApp({ user, path: `cards/${card.id}` });
  await pressButton("Actions");
  await pressButton("Take off the wall");
  pressAlertButton("Take off the wall");
  await expectText("Private");
});
