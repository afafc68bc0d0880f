export default (http) => {
  const list = () => http.get('/weekly-bookings');
  const stillIn = (part) => async (answer) => {
    const current = await list();
    return current[part].some(({ id }) => id === answer.id) && { ...answer, ...current };
  };

  return {
    list,
    start: (sessionId, weekdays) =>
      http.post(`/classes/${sessionId}/weekly-booking`, { weekdays }, { reread: stillIn('items') }),
    stop: (id, booked) => http.delete(`/weekly-bookings/${id}`, undefined, { booked }),
    addAway: (range) => http.post('/me/away', range, { reread: stillIn('away') }),
    removeAway: (id) => http.delete(`/me/away/${id}`),
  };
};
