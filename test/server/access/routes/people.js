export default [
  { route: "GET /me", expected: [401, 200, 200, 200, 200] },
  {
    route: "PATCH /me",
    expected: [401, 200, 200, 200, 200],
    prepare: () => ({ body: { displayName: "Renamed Person" } }),
  },
  { route: "GET /people", expected: [401, 200, 200, 200, 200] },
  {
    route: "GET /people/:id",
    expected: [401, 200, 200, 200, 200],
    prepare: ({ employee }) => ({ path: `/people/${employee.id}` }),
  },
];
