/** Inserts a channel. `server` needs only `database.queryRows`. */
export async function createChannel(server, { name = "Plant news", groupIds, editorIds }) {
  const [channel] = await server.database.queryRows(
    `INSERT INTO channels (id, name, audience_group_ids, editor_ids)
     VALUES (gen_random_uuid(), $1, $2, $3) RETURNING id, name`,
    [name, groupIds, editorIds],
  );
  return channel;
}

/** Creates a post as `editor`; it is published unless `overrides` has another state. */
export function createPost(editor, channel, overrides) {
  return editor.create("/news", {
    channelId: channel.id,
    title: "New canteen hours",
    bodyHtml: "<p>The canteen now opens at six.</p>",
    state: "published",
    ...overrides,
  });
}

/** Creates a group with one reader, and a channel for it whose editor is outside the group. */
export async function createNewsFixture(server) {
  const group = await server.createGroup();
  const editor = await server.createUser({ role: "editor", displayName: "Eva Editor" });
  const reader = await server.createUser({ groupIds: [group.id], displayName: "Rita Reader" });
  const channel = await createChannel(server, { groupIds: [group.id], editorIds: [editor.id] });
  return {
    group,
    editor,
    reader,
    channel,
    createPost: (overrides) => createPost(editor, channel, overrides),
  };
}
