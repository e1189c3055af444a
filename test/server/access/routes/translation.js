export default [
  {
    route: "POST /translate",
    expected: [401, 200, 200, 200, 200],
    prepare: () => ({ body: { text: "Guten Morgen", targetLanguage: "en" } }),
  },
  {
    route: "POST /translate/batch",
    expected: [401, 200, 200, 200, 200],
    prepare: () => ({ body: { texts: ["Guten Morgen", "Bis später"], targetLanguage: "en" } }),
  },
  { route: "GET /translate/status", expected: [401, 403, 403, 403, 200] },
];
