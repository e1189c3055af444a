import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import {
  createGroup,
  createUser,
  expectText,
  fillField,
  pressAlertButton,
  pressButton,
  queryRows,
  renderApp,
} from "./support/app";
import { stubDocumentPicker, uploadFile } from "./support/deviceFiles";

/** An editor and an employee who share a folder with one text document. */
async function createLibrary() {
  const groupIds = [(await createGroup()).id];
  const editor = await createUser({ role: "editor", groupIds });
  const employee = await createUser({ groupIds });
  const createEntity = async (path, body) => (await editor.api.post(path, body)).data;
  const folder = await createEntity("/folders", { name: "Safety", audienceGroupIds: groupIds });
  const subfolder = await createEntity("/folders", { name: "Drills", parentId: folder.id });
  const file = await uploadFile(editor, "Rules.txt", "Wear gloves");
  const document = await createEntity("/documents", { folderId: folder.id, mediaId: file.id });
  return { editor, employee, folder, subfolder, document };
}

async function pickFile(buttonName, name) {
  stubDocumentPicker([{ name, content: "Wear goggles" }]);
  await pressButton(buttonName);
  await pressButton("Choose a file");
}

test("an employee opens a folder and reads a text file", async () => {
  const { employee } = await createLibrary();
  await renderApp({ user: employee, path: "documents" });
  await pressButton("Safety");
  await screen.findByText("Drills");
  await pressButton(/^Rules\.txt/);
  await expectText("Wear gloves");
});

test("a download opens the share sheet", async () => {
  const { employee, document } = await createLibrary();
  await renderApp({ user: employee, path: `documents/${document.id}` });
  await pressButton("Download");
  await waitFor(() => expect(shareAsync.mock.lastCall[0]).toMatch(/Rules\.txt$/));
});

test("an editor uploads a picked file", async () => {
  const { editor, subfolder } = await createLibrary();
  await renderApp({ user: editor, path: `folders/${subfolder.id}` });
  await pickFile("Upload files", "Goggles.txt");
  expect(await screen.findByLabelText("Actions for Goggles.txt")).toBeOnTheScreen();
});

test("an editor uploads a new version", async () => {
  const { editor, document } = await createLibrary();
  await renderApp({ user: editor, path: `documents/${document.id}/versions` });
  await pickFile("Upload new version", "Rules.txt");
  await expectText("Version 2 (current)");
});

test("an upload whose folder was deleted can go to another folder", async () => {
  const { editor, subfolder } = await createLibrary();
  await renderApp({ user: editor, path: `folders/${subfolder.id}` });
  await screen.findByText("This folder is empty");
  await queryRows("UPDATE folders SET deleted_at = now() WHERE id = $1", [subfolder.id]);
  await pickFile("Upload files", "Goggles.txt");
  await pressButton("Edit");
  await pressButton("Safety");
  await pressButton("Move here");
  await expectText("Moved");
});

test("a top-level folder needs an audience", async () => {
  await renderApp({ user: await createUser({ role: "editor" }), path: "folders/new" });
  await fillField("Name", "Audits");
  await pressButton("Save");
  await expectText("This field is required");
});

test("an editor renames a folder", async () => {
  const { editor, folder } = await createLibrary();
  await renderApp({ user: editor, path: `folders/${folder.id}/edit` });
  await fillField("Name", "Health");
  await pressButton("Save");
  await expectText("Health");
});

test("an editor renames a document", async () => {
  const { editor, document } = await createLibrary();
  await renderApp({ user: editor, path: `documents/${document.id}/rename` });
  await fillField("Name", "House rules");
  await pressButton("Save");
  await expectText("House rules");
});

test("an editor moves a document", async () => {
  const { editor, document } = await createLibrary();
  await renderApp({ user: editor, path: `documents/${document.id}/move` });
  await pressButton("Drills");
  await pressButton("Move here");
  await expectText(/^Today · Drills/);
});

test("a folder's own subfolders are not offered as its destination", async () => {
  const { editor, folder } = await createLibrary();
  await renderApp({ user: editor, path: `folders/${folder.id}/move` });
  await screen.findByText("Top level");
  expect(screen.queryByText(/^(Safety|Drills)$/)).toBeNull();
});

test("an editor deletes a document and restores it from the bin", async () => {
  const { editor } = await createLibrary();
  await renderApp({ user: editor, path: "documents" });
  await pressButton("Actions for Rules.txt");
  await pressButton("Delete");
  pressAlertButton("Delete");
  await screen.findByText("Deleted");
  await pressButton("Bin");
  await screen.findByText(/^30 days left/);
  await pressButton("Actions for Rules.txt");
  await pressButton("Restore");
  await expectText("The bin is empty");
});

test("search finds a document under its type and opens it", async () => {
  const { employee } = await createLibrary();
  await renderApp({ user: employee, path: "documents" });
  await pressButton("Search");
  await fillField("Search everything", "rül");
  await screen.findByText("Rules.txt");
  fireEvent.press(screen.getByRole("radio", { name: "Documents" }));
  await pressButton(/^Rules\.txt/);
  expect(await screen.findByRole("button", { name: "Download" })).toBeOnTheScreen();
});
