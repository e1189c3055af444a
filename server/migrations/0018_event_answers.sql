-- Up Migration

-- With a join on users, the planner checked and sorted every answer of an event to list one page.
CREATE OR REPLACE VIEW current_event_answers AS
  SELECT event_answers.* FROM event_answers
  JOIN events ON events.id = event_id
  WHERE (SELECT deactivated_at IS NULL FROM users WHERE users.id = user_id)
    AND (user_id = author_id
         OR EXISTS (SELECT FROM group_members member
                    WHERE member.user_id = event_answers.user_id
                      AND group_id = ANY(audience_group_ids)));
