import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { WebView } from "react-native-webview";
import { createChannel } from "../server/news/fixtures";
import {
  createGroup,
  createUser,
  fillField,
  pressAlertButton,
  pressButton,
  queryRows,
  renderApp,
} from "./support/app";
import { PDF_CONTENT, PNG_CONTENT, stubDocumentPicker, uploadFile } from "./support/deviceFiles";

async function createFixture() {
  const group = await createGroup();
  const editor = await createUser({ role: "editor" });
  const reader = await createUser({ groupIds: [group.id] });
  const channel = await createChannel(
    { database: { queryRows } },
    { groupIds: [group.id], editorIds: [editor.id] },
  );
  async function createPost(overrides) {
    const input = {
      channelId: channel.id,
      title: "Canteen hours",
      state: "published",
      ...overrides,
    };
    return (await editor.api.post("/news", input)).data;
  }
  return { editor, reader, createPost };
}

async function openPost(overrides) {
  const { reader, createPost } = await createFixture();
  await renderApp({ user: reader, path: `news/${(await createPost(overrides)).id}` });
}

async function openOwnCommentMenu() {
  await openPost();
  await fillField("Write a comment", "Thnaks");
  await pressButton("Send");
  await pressButton("Comment options");
}

test("a post can be liked in the feed", async () => {
  const { reader, createPost } = await createFixture();
  await createPost();
  await renderApp({ user: reader });
  await pressButton("Like");
  await waitFor(() => expect(screen.getByText("1 like")).toBeOnTheScreen());
});

test("the body's web view is handed its pictures and has no address to request", async () => {
  const { editor, reader, createPost } = await createFixture();
  const image = await uploadFile(editor, "hall.png", PNG_CONTENT);
  const post = await createPost({ bodyHtml: `<img src="/media/${image.id}">` });
  await renderApp({ user: reader, path: `news/${post.id}` });
  const webView = await screen.findByTestId("post-body");
  fireEvent(webView, "loadEnd");
  expect(webView.props.source.html).not.toContain("/media/");
  await waitFor(() =>
    expect(WebView.injectJavaScript).toHaveBeenCalledWith(expect.stringContaining("data:image/")),
  );
});

test("a link in the body opens in the browser", async () => {
  await openPost({ bodyHtml: '<a href="https://example.com/">Menu</a>' });
  const data = JSON.stringify({ url: "https://example.com/" });
  fireEvent(await screen.findByTestId("post-body"), "message", { nativeEvent: { data } });
  expect(openURL).toHaveBeenCalledWith("https://example.com/");
});

test("a comment can be edited by its author", async () => {
  await openOwnCommentMenu();
  await pressButton("Edit");
  await screen.findByText("Edit comment");
  await fillField("Write a comment", "Thanks");
  await pressButton("Send");
  expect(await screen.findByText(/edited$/)).toBeOnTheScreen();
});

test("a comment can be deleted by its author", async () => {
  await openOwnCommentMenu();
  await pressButton("Delete");
  pressAlertButton("Delete");
  expect(await screen.findByText(/^No comments yet/)).toBeOnTheScreen();
});

test("a must-read post can be confirmed", async () => {
  await openPost({ mustRead: true });
  await pressButton("I have read this");
  await waitFor(() =>
    expect(screen.getByText("You confirmed that you have read this.")).toBeOnTheScreen(),
  );
});

test("the editor publishes a post with a picked file", async () => {
  const { editor, reader } = await createFixture();
  await renderApp({ user: editor });
  await pressButton("New post");
  await fillField("Title", "Shift plan");
  await fillField("Text", "<p>See the file.</p>");
  stubDocumentPicker([{ name: "plan.pdf", content: PDF_CONTENT }]);
  await pressButton("Attach files");
  await pressButton("Choose a file");
  await screen.findByText("plan.pdf");
  await pressButton("Publish now");
  await screen.findByText("See the file.");
  expect((await reader.api.get("/news")).data.items).toMatchObject([
    { title: "Shift plan", attachmentIds: [expect.any(String)] },
  ]);
});

test("a post that is archived in My posts leaves the published list", async () => {
  const { editor, createPost } = await createFixture();
  await createPost();
  await renderApp({ user: editor, path: "news/mine?state=published" });
  await pressButton("Actions");
  await pressButton("Archive");
  expect(await screen.findByText("No posts here")).toBeOnTheScreen();
});

test("the reach screen sends a reminder", async () => {
  const { editor, createPost } = await createFixture();
  const post = await createPost({ mustRead: true });
  await renderApp({ user: editor, path: `news/${post.id}/reach` });
  await pressButton("Remind 1 person");
  expect(await screen.findByText(/^Last reminder/)).toBeOnTheScreen();
});
