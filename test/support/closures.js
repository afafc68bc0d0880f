export const EASTER = { from: '2027-03-26', to: '2027-03-29', reason: 'Easter' };

/** Closes Easter, or the days given. */
export const closeDays = ({ box, admin }, from, to = from, fields) =>
  admin.post(`/boxes/${box.id}/closures`, { ...EASTER, ...(from && { from, to }), ...fields });

export const previewClosing = ({ box, admin }, from, to = from) =>
  admin.post(`/boxes/${box.id}/closure-impact`, { ...EASTER, from, to });

export const reopen = ({ admin }, closure) => admin.delete(`/closures/${closure.id}`);
