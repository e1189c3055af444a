const SIGNED_IN_STATUSES = [401, 200, 200, 200, 200];

export default [
  {
    route: "GET /search",
    expected: SIGNED_IN_STATUSES,
    prepare: () => ({ path: "/search?q=plan" }),
  },
  {
    route: "GET /search/overview",
    expected: SIGNED_IN_STATUSES,
    prepare: () => ({ path: "/search/overview?q=plan" }),
  },
];
