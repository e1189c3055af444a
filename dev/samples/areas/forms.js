import dayjs from "dayjs";
import sharp from "sharp";

const LEAVE_FORM = {
  title: "Urlaubsantrag",
  description:
    "Bitte stelle deinen Antrag mindestens zwei Wochen vorher und sprich ihn mit deiner Schichtleitung ab.",
  fields: [
    {
      id: "type",
      kind: "single",
      text: "Art des Urlaubs",
      options: ["Erholungsurlaub", "Überstundenausgleich", "Sonderurlaub", "Unbezahlter Urlaub"],
      required: true,
    },
    { id: "firstDay", kind: "date", text: "Erster Urlaubstag", required: true },
    { id: "lastDay", kind: "date", text: "Letzter Urlaubstag", required: true },
    { id: "note", kind: "text", text: "Anmerkung" },
  ],
};

const DAMAGE_FORM = {
  title: "Damage report",
  description:
    "For damage to machines, vehicles and buildings. If anyone is in danger, call your shift lead first.",
  fields: [
    { id: "summary", kind: "text", text: "What is damaged?", required: true },
    {
      id: "area",
      kind: "single",
      text: "Where is it?",
      options: ["Hall 1", "Hall 2", "Warehouse", "Yard"],
      required: true,
    },
    { id: "day", kind: "date", text: "When did you notice it?", required: true },
    { id: "urgency", kind: "scale", text: "How urgent is the repair?", required: true },
    { id: "downtime", kind: "number", text: "Hours of downtime so far" },
    { id: "photos", kind: "photo", text: "Photos of the damage" },
  ],
};

const BENT_RACK_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900" viewBox="0 0 120 90">
    <path fill="#d7dce2" d="M0 0h120v72H0z"/><path fill="#9aa3ad" d="M0 72h120v18H0z"/>
    <path fill="#facc15" d="M0 82h120v2H0z"/>
    <path fill="#c99a62" d="M22 12h22v16H22zM47 16h18v12H47zM70 10h26v18H70zM24 38h30v16H24zM58 42h20v12H58z"/>
    <path fill="#ea580c" d="M14 28h92v3H14zM14 54h92v3H14z"/>
    <path fill="none" stroke="#1d4ed8" stroke-width="4" d="M16 0v76M104 0v58l-5 9 5 9"/>
    <circle cx="101" cy="67" r="11" fill="none" stroke="#dc2626" stroke-width="1.2"/>
  </svg>`;

const getDay = (dayOffset) => dayjs().add(dayOffset, "day").format("YYYY-MM-DD");

export default async function loadFormSamples({ users, database }) {
  const { maria, jonas, anke } = users;

  /** Creates a form of `owner` with `entries`, each `[sender, ageHours, answers, reply?]`. */
  async function createForm(owner, content, entries) {
    const form = await owner.create("/forms", content);
    for (const [sender, ageHours, answers, reply] of entries) {
      const { id } = await sender.create(`/forms/${form.id}/entries`, { answers });
      if (reply) await owner.patch(`/forms/${form.id}/entries/${id}`, { state: "handled", reply });
      await database.queryRows(
        `UPDATE form_entries SET created_at = created_at - make_interval(hours => $2),
                                 handled_at = handled_at - make_interval(hours => $2 / 2)
         WHERE id = $1`,
        [id, ageHours],
      );
    }
  }

  const buildLeave = (type, firstDay, lastDay, note) => ({
    type,
    firstDay: getDay(firstDay),
    lastDay: getDay(lastDay),
    note,
  });
  await createForm(anke, LEAVE_FORM, [
    [
      maria,
      96,
      buildLeave("Erholungsurlaub", 38, 49, "Hochzeit meiner Schwester in Porto"),
      "Genehmigt. Feiert schön!",
    ],
    [users.joerg, 120, buildLeave("Überstundenausgleich", 14, 14), "Ist eingetragen."],
    [users.olena, 26, buildLeave("Sonderurlaub", 20, 21, "Umzug")],
    [users.marie, 3, buildLeave("Erholungsurlaub", 59, 70, "Felix übernimmt die Vertretung.")],
  ]);

  const photo = await maria.uploadFile(
    "rack-c4.jpg",
    await sharp(Buffer.from(BENT_RACK_SVG)).jpeg().toBuffer(),
  );
  await createForm(jonas, DAMAGE_FORM, [
    [
      users.kwame,
      72,
      {
        summary: "The light curtain on press 2 trips for no reason.",
        area: "Hall 1",
        day: getDay(-3),
        urgency: 4,
        downtime: 1.5,
      },
      "The receiver was loose. Maintenance has realigned it.",
    ],
    [
      users.uwe,
      22,
      { summary: "Rolltor 3 schließt nicht mehr ganz.", area: "Yard", day: getDay(-1), urgency: 3 },
    ],
    [
      maria,
      2,
      {
        summary: "A forklift bent the upright of rack C4. I have taped off the aisle.",
        area: "Hall 2",
        day: getDay(0),
        urgency: 5,
        photos: [photo.id],
      },
    ],
  ]);
}
