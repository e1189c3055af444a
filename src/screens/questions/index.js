// Surveys and forms are one chunk. As two, the code that they share would join the first download.
export { default as FormEditorScreen } from "../forms/FormEditorScreen";
export { default as FormEntryScreen } from "../forms/FormEntryScreen";
export { default as FormInboxScreen } from "../forms/FormInboxScreen";
export { default as FormScreen } from "../forms/FormScreen";
export { default as FormsScreen } from "../forms/FormsScreen";
export { default as SurveyEditorScreen } from "../surveys/SurveyEditorScreen";
export { default as SurveyResultsScreen } from "../surveys/SurveyResultsScreen";
export { default as SurveyScreen } from "../surveys/SurveyScreen";
export { default as SurveysScreen } from "../surveys/SurveysScreen";
export { default as SurveyTextsScreen } from "../surveys/SurveyTextsScreen";
