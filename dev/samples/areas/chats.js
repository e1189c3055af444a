import { createPdf } from "../../files/pdf.js";

const PDF_TEXT =
  "Prüfplan Linie 2\nDrehmoment alle zwei Stunden prüfen.\nEtiketten bei jedem Rollenwechsel prüfen.";

// A message is `[minutesAgo, sender, text, options]`. Members have read all but `unreadCount`.
const CHATS = [
  {
    title: "Night shift, line 2",
    members: "ayse maria olena omar andrei lukasz kwame jonas",
    unreadCount: 3,
    messages: [
      [1510, "ayse", "Übergabe heute um 21:45 Uhr am Leitstand. Bitte seid pünktlich."],
      [1502, "kwame", "My bus is running late, I will be there at ten sharp."],
      [1498, "ayse", "Kein Problem, danke für die Info.", { isReply: true }],
      [
        1320,
        "maria",
        "The label printer is working again. It only needed a new roll.",
        { likedBy: "ayse olena omar" },
      ],
      [
        95,
        "jonas",
        "Hier ist der neue Prüfplan für Linie 2.",
        { fileName: "Prüfplan Linie 2.pdf" },
      ],
      [41, "omar", "هل يمكن لأحد أن يفتح Tor 3 الليلة؟"],
      [
        33,
        "lukasz",
        "I have the key, I will open it before the first truck arrives.",
        { isReply: true, likedBy: "omar" },
      ],
      [
        12,
        "ayse",
        "@Maria Santos kannst du heute die Einweisung für die neue Kollegin übernehmen?",
        { mention: "maria" },
      ],
    ],
  },
  {
    title: "Team leads",
    members: "anke jonas tomasz henrik ayse mandy",
    unreadCount: 2,
    messages: [
      [
        2900,
        "anke",
        "Please send me your holiday plans for the summer by the end of next week.",
        { likedBy: "jonas mandy" },
      ],
      [180, "tomasz", "Leipzig is done. We are two people short in the first week of August."],
      [64, "henrik", "@Jonas Weber could Bremen lend someone for that week?", { mention: "jonas" }],
    ],
  },
  {
    title: "Fahrgemeinschaft Bremen-Nord",
    members: "maria joerg petra giulia",
    unreadCount: 0,
    messages: [
      [4400, "joerg", "Morgen fahre ich. Abfahrt um 5:15 Uhr am Bahnhof Vegesack."],
      [4380, "petra", "Super, ich bringe Kaffee mit ☕", { likedBy: "maria joerg giulia" }],
    ],
  },
  {
    members: "olena maria",
    unreadCount: 1,
    messages: [
      [260, "olena", "Hi Maria, could we swap shifts next Thursday? My son has a school concert."],
      [245, "maria", "Of course! I will take your Thursday if you take my Saturday."],
      [238, "olena", "Deal, thank you so much 🙏"],
    ],
  },
  {
    members: "jonas maria",
    unreadCount: 0,
    messages: [
      [1700, "maria", "Is there still a place on the forklift course?"],
      [1650, "jonas", "Ja, ich habe dich gerade angemeldet. Die Einladung steht im Planer."],
      [1640, "maria", "Great, thanks!"],
    ],
  },
  {
    members: "sophie anke",
    unreadCount: 1,
    messages: [
      [50, "sophie", "Hast du heute zehn Minuten für die Planung der Betriebsversammlung?"],
    ],
  },
];

async function sendSampleMessage(
  { users, path, previousMessage },
  [, senderKey, text, options = {}],
) {
  const sender = users[senderKey];
  const file = options.fileName && (await sender.uploadFile(options.fileName, createPdf(PDF_TEXT)));
  const message = await sender.create(path, {
    text,
    attachmentIds: file ? [file.id] : [],
    mentionedUserIds: options.mention ? [users[options.mention].id] : [],
    replyToId: options.isReply ? previousMessage.id : null,
  });
  for (const key of options.likedBy?.split(" ") ?? []) {
    await users[key].put(`${path}/${message.id}/reaction`, { emoji: "👍" });
  }
  return message;
}

async function backdateMessage(database, message, minutesAgo) {
  await database.queryRows(
    `WITH updated_message AS (UPDATE messages SET sent_at = $3 WHERE id = $1),
          updated_notifications AS (UPDATE notifications SET created_at = $3 WHERE source_id = $1)
     UPDATE chats SET active_at = $3 WHERE id = $2`,
    [message.id, message.chatId, new Date(Date.now() - minutesAgo * 60_000)],
  );
}

export default async function loadChatSamples({ users, database }) {
  for (const { title, members, unreadCount, messages } of CHATS) {
    const memberUsers = members.split(" ").map((key) => users[key]);
    const chat = await memberUsers[0].create("/chats", {
      kind: title ? "group" : "direct",
      title,
      memberIds: memberUsers.map((user) => user.id),
    });
    const path = `/chats/${chat.id}/messages`;
    let previousMessage;
    for (const sample of messages) {
      previousMessage = await sendSampleMessage({ users, path, previousMessage }, sample);
      await backdateMessage(database, previousMessage, sample[0]);
    }
    for (const user of memberUsers) {
      await user.put(`/chats/${chat.id}/read`, { seq: messages.length - unreadCount });
    }
  }
}
