import { drawCanteenTable, drawProductionLine, drawSafetyTeam } from "./indoorScenes.js";
import { drawAnniversaryParty, drawBicycle, drawNightBus, drawSolarRoof } from "./outdoorScenes.js";

export const CHANNELS = {
  company: {
    name: "Nordwerk",
    groups: ["everyone"],
    editors: ["anke", "sophie", "henrik", "jonas"],
  },
  safety: {
    name: "Safety",
    groups: ["production", "logistics"],
    editors: ["jonas", "tomasz", "anke"],
  },
  bremen: { name: "Werk Bremen", groups: ["bremen"], editors: ["jonas"] },
  leipzig: { name: "Lager Leipzig", groups: ["leipzig"], editors: ["tomasz"] },
  benefits: { name: "People & benefits", groups: ["everyone"], editors: ["sophie", "anke"] },
};

/**
 * In bodies and comments, `{key}` tags the user with that key. `comments` are `[userKey, text]`,
 * and `readShare` is the fraction of the audience that has opened the post.
 */
export const POSTS = [
  {
    channel: "safety",
    author: "jonas",
    ageHours: 5,
    readShare: 0.8,
    mustRead: true,
    drawPreview: drawSafetyTeam,
    title: "Helmets and vests on every loading ramp from Monday",
    bodyHtml: `<p>After two near misses last month, the same three rules now apply on all ramps in Bremen and Leipzig, also if you are only passing through.</p>
      <h2>What changes</h2>
      <ol><li>Wear a <strong>helmet and a high-visibility vest</strong> beyond the yellow line.</li><li>Stay on the marked walkways.</li><li>Make eye contact with the driver before you cross behind a forklift.</li></ol>
      <p>Spare equipment hangs beside each gate. If something is missing or does not fit, tell {ayse} or {mandy}.</p>`,
    attachment: [
      "Ramp safety rules.pdf",
      "Ramp safety rules\n1. Wear a helmet and a high-visibility vest beyond the yellow line.\n2. Stay on the marked walkways.\n3. Make eye contact with the driver before you cross.",
    ],
    comments: [
      ["kwame", "Are there helmets that fit over ear defenders?"],
      ["jonas", "{kwame} Yes, the white ones at gate 3 have clips for them."],
      ["uwe", "Endlich. An Tor 2 fehlt außerdem noch ein Spiegel."],
    ],
  },
  {
    channel: "company",
    author: "anke",
    ageHours: 28,
    readShare: 0.9,
    pinnedDays: 14,
    drawPreview: drawAnniversaryParty,
    title: "Nordwerk turns 40, and everyone is invited",
    bodyHtml: `<p>Forty years ago we started with six people and one lathe. Next month we celebrate in Hall 1 in Bremen, and your families are welcome too.</p>
      <table><tr><th>Time</th><th>What happens</th></tr><tr><td>14:00</td><td>Plant tours and games for children</td></tr><tr><td>17:00</td><td>Dinner from eleven countries</td></tr><tr><td>19:30</td><td>Live music with the night shift band</td></tr></table>
      <p>Buses leave from Leipzig and Hamburg in the morning. <strong>All shifts are off that day, with full pay.</strong></p>`,
    comments: [
      [
        "giulia",
        "I will bring my grandmother’s tiramisu. {maria}, are you making pastéis de nata?",
      ],
      ["maria", "Two trays, promised!"],
      ["rene", "Fährt der Bus am selben Abend zurück nach Leipzig?"],
      ["anke", "{rene} Ja, um 23 Uhr ab Tor 1."],
    ],
  },
  {
    channel: "bremen",
    author: "jonas",
    ageHours: 2,
    readShare: 0.6,
    drawPreview: drawProductionLine,
    title: "Linie 4 läuft: Der neue Roboter übernimmt das schwere Heben",
    bodyHtml: `<p>Seit heute früh setzt der neue Palettierroboter die Kartons an Linie 4 um. Das erspart jeder Schicht rund vier Tonnen Handarbeit.</p>
      <p>Ein großes Dankeschön an {maria} und {omar}, die den Probelauf in der Nacht begleitet haben.</p>
      <h2>So geht es weiter</h2><ul><li>Die Einweisung dauert 30 Minuten und findet zu Schichtbeginn statt.</li><li>Der Schutzzaun darf nur mit Schlüssel geöffnet werden.</li></ul>`,
    comments: [
      ["petra", "Mein Rücken sagt danke!"],
      ["omar", "It ran all night without a single stop."],
    ],
  },
  {
    channel: "company",
    author: "henrik",
    ageHours: 21,
    readShare: 0.75,
    drawPreview: drawSolarRoof,
    title: "Our roof now makes a third of our electricity",
    bodyHtml: `<p>The last of 1,840 solar panels on the Bremen plant went live this week. Over a year they will cover about a third of what the site uses.</p>
      <blockquote><p>On a bright day, the whole early shift runs on sunlight.</p></blockquote>
      <p>Next come twelve charging points in the staff car park, free to use during your shift.</p>`,
    comments: [
      ["priya", "Great news. Is Leipzig next?"],
      ["henrik", "{priya} The roof survey there starts in spring."],
    ],
  },
  {
    channel: "bremen",
    author: "jonas",
    ageHours: 50,
    readShare: 0.85,
    drawPreview: drawNightBus,
    title: "A free shuttle for the night shift",
    bodyHtml: `<p>You asked for it in the last survey: a bus now runs between the main station and gate 1, every night from Sunday to Friday.</p>
      <ul><li><strong>21:25</strong> from the main station, stop F</li><li><strong>06:15</strong> back from gate 1</li></ul><p>Just show your staff badge.</p>`,
    comments: [["olena", "This saves me forty minutes every morning. Thank you!"]],
  },
  {
    channel: "safety",
    author: "tomasz",
    ageHours: 74,
    readShare: 0.7,
    hasVideo: true,
    title: "The new electric forklifts are quiet, so look twice",
    bodyHtml:
      "<p>Six electric forklifts have replaced the diesel ones. The air is better, but you will hardly hear them coming. Stop at the end of every aisle and keep your headphones in your locker.</p>",
  },
  {
    channel: "benefits",
    author: "sophie",
    ageHours: 98,
    readShare: 0.65,
    drawPreview: drawBicycle,
    title: "Dienstrad für alle: Jetzt Fahrrad oder E-Bike aussuchen",
    bodyHtml: `<p>Ab sofort könnt ihr über Nordwerk ein Fahrrad oder E-Bike leasen und auch privat nutzen. Wir übernehmen die Versicherung und die jährliche Wartung.</p><p>Bei Fragen hilft euch {nina} gern weiter.</p>`,
    comments: [
      ["mehmet", "Gilt das auch für Lastenräder?"],
      ["sophie", "{mehmet} Ja, bis 6.000 Euro Kaufpreis."],
    ],
  },
  {
    channel: "leipzig",
    author: "tomasz",
    ageHours: 30,
    readShare: 0.8,
    title: "Inventur am Samstag: Die Teams stehen fest",
    bodyHtml:
      "<p>Wir beginnen um 7 Uhr in Gang A und zählen in Zweierteams. Die Einteilung hängt am Leitstand aus. Für Frühstück und Mittagessen ist gesorgt.</p>",
  },
  {
    channel: "bremen",
    author: "jonas",
    ageHours: 146,
    readShare: 0.9,
    drawPreview: drawCanteenTable,
    title: "Die Kantine kocht jetzt auch nachts",
    bodyHtml:
      "<p>Zwischen 1 und 3 Uhr gibt es ab sofort eine Suppe und ein warmes Gericht. Eines davon ist immer vegetarisch, und alle Zutaten stehen auf der Tafel.</p>",
    comments: [["andrei", "Die Linsensuppe gestern war hervorragend."]],
  },
  {
    channel: "benefits",
    author: "sophie",
    ageHours: 200,
    readShare: 0.95,
    commentsEnabled: false,
    title: "Holiday requests for the summer are open",
    bodyHtml:
      "<p>Please send your summer holiday request by the end of next month. Parents of school children get first choice during the school holidays. Your team lead will answer within two weeks.</p>",
  },
  {
    channel: "bremen",
    author: "jonas",
    state: "draft",
    title: "Neue Spinde in Halle 2",
    bodyHtml:
      "<p>Die neuen Spinde kommen in zwei Wochen. Bitte räumt eure alten bis dahin aus.</p>",
  },
  {
    channel: "safety",
    author: "jonas",
    state: "scheduled",
    title: "Fire drill next week: know your assembly point",
    bodyHtml:
      "<p>When the siren sounds, stop your machine and walk to the green sign in the car park. Your team lead will count everyone there.</p>",
  },
];
