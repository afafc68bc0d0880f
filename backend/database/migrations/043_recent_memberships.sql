-- Most reads want a member's recent memberships, and a veteran has hundreds of old ones.
DROP INDEX memberships_by_member;
CREATE INDEX memberships_by_member ON memberships (user_id, box_id, coalesce(end_date, 'infinity'));
