import { screen, waitFor } from "@testing-library/react-native";
import { Alert } from "react-native";
import { buildFormInput } from "../server/forms/fixtures";
import { buildSurveyInput } from "../server/surveys/fixtures";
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
import { pickDate } from "./support/datePicker";
import { PNG_CONTENT, stubPhotoPicker } from "./support/deviceFiles";

/** A survey and a form whose audience is their editor and one employee. */
async function createScenario() {
  const group = await createGroup();
  const editor = await createUser({ role: "editor", groupIds: [group.id] });
  const employee = await createUser({ displayName: "Olena Koval", groupIds: [group.id] });
  const { data: survey } = await editor.api.post("/surveys", buildSurveyInput(group.id));
  const { data: form } = await editor.api.post(
    "/forms",
    buildFormInput({ audienceGroupIds: [group.id] }),
  );
  return { editor, employee, survey, form };
}

async function confirmAlert(title, label) {
  await waitFor(() => expect(Alert.alert.mock.lastCall?.[0]).toBe(title));
  pressAlertButton(label);
}

describe("surveys", () => {
  test("answering each kind of question disables the answer action", async () => {
    const { employee } = await createScenario();
    await renderApp({ user: employee, path: "surveys" });
    await pressButton("Answer");
    await pressControl("radio", "Late");
    await pressControl("checkbox", "Soup");
    await pressControl("radio", "4");
    await fillField("What should change?", "More soup");
    await pressButton("Send answers");
    await screen.findByText("You have answered this survey. Thank you!");
    expect(screen.getByRole("button", { name: "Send answers" })).toBeDisabled();
  });

  test("half-filled answers survive leaving the screen", async () => {
    const { employee, survey } = await createScenario();
    await renderApp({ user: employee, path: `surveys/${survey.id}` });
    await fillField("What should change?", "More soup");
    await pressButton("Back");
    await pressButton("Answer");
    expect(await screen.findByDisplayValue("More soup")).toBeOnTheScreen();
  });

  test("an editor opens a duplicate under a new title", async () => {
    const { editor, survey } = await createScenario();
    await renderApp({ user: editor, path: `surveys/${survey.id}` });
    await pressButton("Actions");
    await pressButton("Duplicate");
    await fillField("Title", "Canteen survey, spring");
    await pressButton("Open for answers");
    await confirmAlert("Open this survey for answers?", "Open now");
    expect(await screen.findByRole("button", { name: /Canteen survey, spring/ })).toBeOnTheScreen();
  });

  test("results show the response rate and a bar for each option", async () => {
    const { editor, employee, survey } = await createScenario();
    await employee.api.post(`/surveys/${survey.id}/responses`, { answers: { shift: "Late" } });
    await renderApp({ user: editor, path: `surveys/${survey.id}/results` });
    await expectText("1 of 2 answered");
    expect(screen.getByLabelText("Late")).toHaveAccessibilityValue({ now: 100 });
  });

  test("the texts of a named survey show their writers", async () => {
    const { editor, employee, survey } = await createScenario();
    const answers = { shift: "Late", comment: "More soup" };
    await employee.api.post(`/surveys/${survey.id}/responses`, { answers });
    await renderApp({ user: editor, path: `surveys/${survey.id}/results/comment` });
    await expectText("More soup");
    expect(screen.getByText("Olena Koval")).toBeOnTheScreen();
  });
});

describe("forms", () => {
  test("an editor builds a form", async () => {
    const editor = await createUser({ role: "editor" });
    // The form is for Everyone, and all native tests share one server.
    const title = `Overtime slip ${editor.id}`;
    await renderApp({ user: editor, path: "forms" });
    await pressButton("New form");
    await fillField("Title", title);
    await fillField("Question 1", "Reason");
    await pressButton("Add question");
    await pressButton("Number");
    await fillField("Question 2", "Hours");
    await pressButton("Save");
    expect(await screen.findByRole("button", { name: new RegExp(title) })).toHaveTextContent(
      /2 questions/,
    );
  });

  test("an entry with a date, a number and a photo reaches the owner", async () => {
    const { editor, employee, form } = await createScenario();
    await renderApp({ user: employee, path: `forms/${form.id}` });
    await fillField("What is damaged?", "Gate 3");
    await pickDate("When?: Choose…", new Date(2027, 2, 1));
    await fillField("Estimated cost", "12,5");
    stubPhotoPicker([{ name: "gate.png", content: PNG_CONTENT }]);
    await pressButton("Add photo");
    await pressButton("Choose from photos");
    await screen.findByRole("button", { name: /^Remove gate/ });
    await pressButton("Send");
    await screen.findByText("Submitted");
    const { data } = await editor.api.get(`/forms/${form.id}/entries`);
    expect(data.items[0].answers).toEqual({
      summary: "Gate 3",
      day: "2027-03-01",
      cost: 12.5,
      photos: [expect.any(String)],
    });
  });

  test("the owner handles an entry from the inbox", async () => {
    const { editor, employee, form } = await createScenario();
    await employee.api.post(`/forms/${form.id}/entries`, { answers: { summary: "Gate 3" } });
    await renderApp({ user: editor, path: "forms/inbox" });
    await pressButton(/Olena Koval/);
    await fillField("Reply", "Repaired");
    await pressButton("Mark as handled");
    await screen.findByRole("button", { name: "Mark as not handled" });
    expect(screen.getByText("Repaired")).toBeOnTheScreen();
  });

  test("the owner hands a form over to a colleague", async () => {
    const { editor, form } = await createScenario();
    const successor = await createUser({ displayName: `Successor ${form.id}` });
    await renderApp({ user: editor, path: `forms/${form.id}` });
    await pressButton("Actions");
    await pressButton("Hand over");
    await fillField("Search people", successor.displayName);
    await pressButton(new RegExp(successor.displayName));
    await confirmAlert(`Hand this form over to ${successor.displayName}?`, "Hand over");
    await screen.findByRole("radio", { name: "My entries" });
    expect((await successor.api.get(`/forms/${form.id}`)).data.ownerId).toBe(successor.id);
  });
});
