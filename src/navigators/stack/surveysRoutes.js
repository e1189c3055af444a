import createLazyScreens from "./createLazyScreens";

const getScreen = createLazyScreens(() => import("../../screens/questions"));

export default [
  { name: "Surveys", path: "surveys", parent: "More", component: getScreen("SurveysScreen") },
  {
    name: "SurveyEditor",
    path: "surveys/editor",
    parent: "Surveys",
    minimumRole: "editor",
    component: getScreen("SurveyEditorScreen"),
  },
  { name: "Survey", path: "surveys/:id", parent: "Surveys", component: getScreen("SurveyScreen") },
  {
    name: "SurveyResults",
    path: "surveys/:id/results",
    parent: "Surveys",
    component: getScreen("SurveyResultsScreen"),
  },
  {
    name: "SurveyTexts",
    path: "surveys/:id/results/:questionId",
    parent: "Surveys",
    component: getScreen("SurveyTextsScreen"),
  },
];
