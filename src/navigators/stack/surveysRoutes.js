import createLazyScreen from "./createLazyScreen";

export default [
  {
    name: "Surveys",
    path: "surveys",
    parent: "More",
    component: createLazyScreen("SurveysScreen"),
  },
  {
    name: "SurveyEditor",
    path: "surveys/editor",
    parent: "Surveys",
    minimumRole: "editor",
    component: createLazyScreen("SurveyEditorScreen"),
  },
  {
    name: "Survey",
    path: "surveys/:id",
    parent: "Surveys",
    component: createLazyScreen("SurveyScreen"),
  },
  {
    name: "SurveyResults",
    path: "surveys/:id/results",
    parent: "Surveys",
    component: createLazyScreen("SurveyResultsScreen"),
  },
  {
    name: "SurveyTexts",
    path: "surveys/:id/results/:questionId",
    parent: "Surveys",
    component: createLazyScreen("SurveyTextsScreen"),
  },
];
