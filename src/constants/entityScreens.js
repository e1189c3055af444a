/** The screen that shows an entity of each type. Each takes `{ id, sourceId? }` as parameters. */
export const ENTITY_SCREENS = {
  user: "Person",
  post: "Post",
  chat: "Chat",
  event: "Event",
  booking: "Booking",
  folder: "Folder",
  document: "Document",
  survey: "Survey",
  form: "Form",
  formEntry: "FormEntry",
  card: "Card",
  report: "AdminReports",
};
