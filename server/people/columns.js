/** The people of the uuid[] `column`, as a JSON array in that order. */
export const selectPeople = (column) => `
  (SELECT coalesce(json_agg(person_json(users) ORDER BY array_position(${column}, users.id)), '[]')
   FROM users WHERE users.id = ANY(${column}))`;
