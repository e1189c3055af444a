export default async function loadTrustSamples({ users: { joerg, dmytro } }) {
  const chat = await joerg.create("/chats", { kind: "direct", memberIds: [dmytro.id] });
  const message = await joerg.create(`/chats/${chat.id}/messages`, {
    text: "Wenn du die Paletten noch einmal falsch stellst, sorge ich dafür, dass du nur noch Nachtschichten bekommst.",
  });
  await dmytro.create("/reports", {
    target: { type: "message", id: message.id },
    reason: "This is the third message like this in two weeks. I asked him to stop.",
  });
}
