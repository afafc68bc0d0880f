export const renew = ({ admin }, { id }) => admin.post(`/memberships/${id}/renew`);

export const undoRenewal = ({ admin }, { id }, body) => admin.post(`/memberships/${id}/undo-renewal`, body);

export const letInOwing = ({ admin, coach = admin }, person, session) =>
  coach.post(`/classes/${session.id}/walk-ins`, { userId: person.id, owing: true });

export const settle = ({ admin }, booking, plan) => admin.post(`/bookings/${booking.id}/settle`, { planId: plan?.id });
