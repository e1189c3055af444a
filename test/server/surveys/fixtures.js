const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

export const SURVEY_QUESTIONS = [
  { id: "shift", kind: "single", text: "Which shift?", options: ["Early", "Late"], required: true },
  { id: "meals", kind: "multi", text: "Which meals?", options: ["Soup", "Salad", "Pasta"] },
  { id: "rating", kind: "scale", text: "How good is the food?" },
  { id: "comment", kind: "text", text: "What should change?" },
];

/** The body of an open, named survey for `groupId`. */
export function buildSurveyInput(groupId, overrides) {
  return {
    title: "Canteen survey",
    questions: SURVEY_QUESTIONS,
    audienceGroupIds: [groupId],
    closesAt: new Date(Date.now() + WEEK_MS).toISOString(),
    state: "open",
    ...overrides,
  };
}

export function createSurvey(editor, groupId, overrides) {
  return editor.create("/surveys", buildSurveyInput(groupId, overrides));
}

export function answerSurvey(user, survey, answers) {
  return user.create(`/surveys/${survey.id}/responses`, {
    answers: { shift: "Early", ...answers },
  });
}

/** Moves `closesAt` into the past, as the passing of time does, without any request or job. */
export function expireSurvey(server, survey) {
  return server.database.queryRows(
    "UPDATE surveys SET closes_at = now() - interval '1 second' WHERE id = $1",
    [survey.id],
  );
}
