export default (http) => ({
  due: (boxId) => http.get(`/boxes/${boxId}/renewals`),
  paid: (boxId) => http.list(`/boxes/${boxId}/renewals/paid`),
  renew: (id) =>
    http.post(`/memberships/${id}/renew`, undefined, {
      reread: async (renewal) => {
        const { membership } = await http.get(`/memberships/${renewal.id}/ledger`);
        return membership.renewsId && membership;
      },
    }),
  undo: (id, body) => http.post(`/memberships/${id}/undo-renewal`, body),
  waive: (bookingId) => http.post(`/bookings/${bookingId}/waive`),
  settle: (bookingId, planId) => http.post(`/bookings/${bookingId}/settle`, { planId }),
});
