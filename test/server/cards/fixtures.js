export function buildCardInput(recipient, overrides) {
  return {
    recipientId: recipient.id,
    design: 1,
    message: "Thanks for the help",
    visibility: "private",
    ...overrides,
  };
}

export function createCard(sender, recipient, overrides) {
  return sender.create("/cards", buildCardInput(recipient, overrides));
}
