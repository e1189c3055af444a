export default [
  { route: "GET /groups", expected: [401, 403, 403, 200, 200] },
  {
    route: "GET /groups/:id",
    expected: [401, 403, 403, 200, 200],
    prepare: ({ group }) => ({ path: `/groups/${group.id}` }),
  },
];
