export default (http) => {
  const myBookingIn = async ({ sessionId }) => (await http.get(`/classes/${sessionId}`)).myBooking;
  const myCheckInTo = async (answer) => {
    const booking = await myBookingIn(answer);
    return booking?.status === 'checked_in' && booking;
  };

  return {
    book: (sessionId) => http.post(`/classes/${sessionId}/bookings`, undefined, { reread: myBookingIn }),
    cancel: (id, from) => http.post(`/bookings/${id}/cancel`, { from }),
    switchTo: (id, sessionId, from) =>
      http.post(`/bookings/${id}/switch`, { sessionId, from }, { reread: myBookingIn }),
    checkIn: (id) => http.post(`/bookings/${id}/check-in`, undefined, { reread: myCheckInTo }),
  };
};
