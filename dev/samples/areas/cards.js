/** Rows of `[sender, recipient, design, visibility, hoursAgo, message]`. */
const CARDS = [
  [
    "ayse",
    "maria",
    5,
    "public",
    5,
    "You noticed the pressure drop on line 2 before the alarm did. That saved us the whole batch.",
  ],
  [
    "mandy",
    "dmytro",
    3,
    "public",
    27,
    "Danke, dass du am Samstag für die Inventur eingesprungen bist. Ohne dich wären wir nicht fertig geworden!",
  ],
  [
    "henrik",
    "linh",
    4,
    "public",
    52,
    "Your colour marks on the tool trolleys cut the changeover by eleven minutes. Leipzig is copying them next week.",
  ],
  [
    "jonas",
    "maria",
    1,
    "private",
    70,
    "Danke, dass du Olena so geduldig eingearbeitet hast. Sie fühlt sich schon richtig wohl im Team.",
  ],
  [
    "maria",
    "jonas",
    2,
    "public",
    120,
    "The new shift plan is the first one that works for every parent on our team. 👏",
  ],
  [
    "priya",
    "anke",
    6,
    "public",
    170,
    "Forty contracts in one week, and you still found time to help with my visa papers.",
  ],
];

export default async function loadCardSamples({ users, database }) {
  for (const [sender, recipient, design, visibility, hoursAgo, message] of CARDS) {
    const card = await users[sender].create("/cards", {
      recipientId: users[recipient].id,
      design,
      visibility,
      message,
    });
    const createdAt = new Date(Date.now() - hoursAgo * 3_600_000);
    await database.queryRows("UPDATE cards SET created_at = $2 WHERE id = $1", [
      card.id,
      createdAt,
    ]);
    await database.queryRows("UPDATE notifications SET created_at = $2 WHERE source_id = $1", [
      card.id,
      createdAt,
    ]);
  }
}
