import dayjs from "dayjs";

const CANTEEN_SURVEY = {
  title: "Wie zufrieden bist du mit der Kantine?",
  description:
    "Im Frühjahr verhandeln wir den Vertrag mit dem Caterer neu. Sag uns in zwei Minuten, was bleiben soll und was nicht.",
  anonymous: true,
  questions: [
    { id: "rating", kind: "scale", text: "Wie gut schmeckt dir das Essen?", required: true },
    {
      id: "visits",
      kind: "single",
      text: "Wie oft isst du in der Kantine?",
      options: ["Fast jeden Tag", "Ein- bis zweimal pro Woche", "Selten oder nie"],
      required: true,
    },
    {
      id: "wishes",
      kind: "multi",
      text: "Was fehlt dir?",
      options: [
        "Warmes Essen in der Nachtschicht",
        "Mehr Vegetarisches",
        "Halal-Gerichte",
        "Kartenzahlung",
      ],
    },
    { id: "comment", kind: "text", text: "Was möchtest du uns noch sagen?" },
  ],
};

const WORKWEAR_SURVEY = {
  title: "Your size for the new winter jackets",
  description:
    "We order at the end of next week. Samples to try on hang by the shift office in Hall 2.",
  anonymous: false,
  questions: [
    {
      id: "size",
      kind: "single",
      text: "Which size do you need?",
      options: ["S", "M", "L", "XL", "XXL"],
      required: true,
    },
    {
      id: "extras",
      kind: "multi",
      text: "What else needs replacing?",
      options: ["Safety shoes", "Gloves", "Work trousers"],
    },
    { id: "comment", kind: "text", text: "Is there anything we should know about the fit?" },
  ],
};

const SHIFT_SURVEY = {
  title: "Three months of the new shift rotation",
  description: "Management and the works council decide together whether the rotation stays.",
  anonymous: true,
  showResults: true,
  questions: [
    {
      id: "rating",
      kind: "scale",
      text: "How well does the new rotation suit you?",
      required: true,
    },
    {
      id: "verdict",
      kind: "single",
      text: "Should we keep it?",
      options: ["Yes, as it is", "Yes, with small changes", "No, bring back the old one"],
      required: true,
    },
    {
      id: "benefits",
      kind: "multi",
      text: "What has improved for you?",
      options: ["Sleep", "Time with family", "Planning ahead", "The commute"],
    },
    { id: "comment", kind: "text", text: "What would you change?" },
  ],
};

const CANTEEN_COMMENTS = [
  "Nach 22 Uhr ist der Automat meistens leer.",
  "Die Linsensuppe am Mittwoch bitte unbedingt behalten!",
  "Please print the allergens in English too.",
  "Um 12 Uhr steht man die halbe Pause in der Schlange.",
];
const WORKWEAR_COMMENTS = ["Extra long sleeves, please.", "Bitte mit Innentasche für den Scanner."];
const SHIFT_COMMENTS = [
  "Publish the plan six weeks ahead instead of four.",
  "Zwei freie Tage nach der Nachtschicht sind Gold wert.",
  "Ten minutes of overlap are too short for a proper handover.",
  "Der erste Bus kommt sonntags erst nach Schichtbeginn an.",
  "Make swapping a shift with a colleague easier.",
  "Nothing. I finally see my children on weekdays.",
  "Feiertage sollten gerechter verteilt werden.",
];

// Uneven cycles, so that the charts have a clear favourite.
const RATINGS = [4, 5, 3, 4, 4, 2, 5, 4, 3, 5, 1, 4, 5];
const OPTION_INDEXES = [0, 1, 0, 2, 1, 0, 3, 0, 1, 4, 1];

function buildAnswers(questions, userIndex, comments) {
  const pickOption = (options, offset) =>
    options[OPTION_INDEXES[(userIndex + offset) % OPTION_INDEXES.length] % options.length];
  const buildersByKind = {
    scale: () => RATINGS[userIndex % RATINGS.length],
    single: (options) => pickOption(options, 0),
    multi: (options) => [pickOption(options, 2), pickOption(options, 5)],
    text: () => comments[userIndex],
  };
  return Object.fromEntries(
    questions.map(({ id, kind, options }) => [id, buildersByKind[kind](options)]),
  );
}

export default async function loadSurveySamples({ users, groupIds, database }) {
  const { maria, jonas, anke, ...colleagues } = users;

  async function createSurvey(author, content, { groupId, dayCount, respondents, comments }) {
    const survey = await author.create("/surveys", {
      ...content,
      state: "open",
      audienceGroupIds: [groupId],
      closesAt: dayjs().add(dayCount, "day").hour(17).startOf("hour").toISOString(),
    });
    for (const [index, user] of respondents.entries()) {
      const answers = buildAnswers(content.questions, index, comments);
      await user.create(`/surveys/${survey.id}/responses`, { answers });
    }
    return survey;
  }

  await createSurvey(users.sophie, CANTEEN_SURVEY, {
    groupId: groupIds.everyone,
    dayCount: 12,
    respondents: Object.values(colleagues).slice(0, 17),
    comments: CANTEEN_COMMENTS,
  });
  await createSurvey(jonas, WORKWEAR_SURVEY, {
    groupId: groupIds.bremen,
    dayCount: 7,
    respondents: [users.kwame, users.joerg, users.olena, users.linh, users.omar, users.petra],
    comments: WORKWEAR_COMMENTS,
  });
  const shiftSurvey = await createSurvey(anke, SHIFT_SURVEY, {
    groupId: groupIds.everyone,
    dayCount: 1,
    respondents: [...Object.values(colleagues).slice(0, 29), maria, jonas],
    comments: SHIFT_COMMENTS,
  });
  await database.queryRows(
    "UPDATE surveys SET closes_at = now() - interval '9 days' WHERE id = $1",
    [shiftSurvey.id],
  );
}
