/** Inserts a user with a permanent password, without the admin console's temporary one. */
export async function insertUser(
  database,
  { username, displayName, role, preferredLanguage, passwordHash, groupIds },
) {
  const user = await database.queryRow(
    `INSERT INTO users (company_id, username, display_name, role, preferred_language,
                        password_hash, first_signed_in_at)
     SELECT id, $1, $2, $3, $4, $5, now() FROM companies
     RETURNING id, username, display_name, role`,
    [username, displayName, role, preferredLanguage, passwordHash],
  );
  await database.queryRows(
    "INSERT INTO group_members (user_id, group_id) SELECT $1, unnest($2::uuid[])",
    [user.id, groupIds],
  );
  return user;
}
