const contactedPath = (boxId, userId) => `/boxes/${boxId}/members/${userId}/contacted`;

// Decoding an answer drops its byte-order mark, which Excel needs.
const withByteOrderMark = (text) => text.replace(/^\ufeff?/, '\ufeff');

export default (http) => ({
  month: (boxId, month) => http.get(`/boxes/${boxId}/month-report`, { month }),
  slipping: (boxId) => http.list(`/boxes/${boxId}/slipping`),
  setContacted: (boxId, userId) => http.put(contactedPath(boxId, userId)),
  undoContacted: (boxId, userId) => http.delete(contactedPath(boxId, userId)),
  exportFile: (boxId, name, params) =>
    http.getCsv(`/boxes/${boxId}/exports/${name}.csv`, params).then(withByteOrderMark),
});
