/** `answers` for the calendar's calls, made from the member's March schedule. */
export const calendarAnswers = ({ box, member }) => {
  const myClasses = async (month) => {
    const schedule = await member.api.classes.schedule(box.id, '2027-03-01', '2027-03-31');
    return { items: schedule.filter(({ myBooking, start }) => myBooking && start.startsWith(month)) };
  };
  return {
    'GET /calendar': ({ query }) => myClasses(query.month),
    'GET /calendar/upcoming': () => myClasses('2027-03'),
  };
};
