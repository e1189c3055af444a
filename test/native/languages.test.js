import { fireEvent, screen } from "@testing-library/react-native";
import { pressButton, renderApp } from "./support/app";

test("choosing Arabic before sign-in aligns inputs to the right", async () => {
  await renderApp();
  await pressButton("Language: English");
  fireEvent.press(await screen.findByRole("radio", { name: "العربية" }));
  const usernameInput = await screen.findByLabelText("اسم المستخدم");
  expect(usernameInput).toHaveStyle({ textAlign: "right" });
});
