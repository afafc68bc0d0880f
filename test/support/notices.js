/** The class and booking notices in a person's inbox, as "class_moved" or "booking_cancelled overlap", sorted. */
export const noticesOf = async ({ db }, person) => {
  const rows =
    await db.all`SELECT kind, data FROM notifications WHERE user_id = ${person.id} AND kind NOT LIKE 'membership%'`;
  return rows.map(({ kind, data }) => [kind, data.reason].filter(Boolean).join(' ')).sort();
};
