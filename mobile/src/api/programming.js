export default (http) => ({
  week: (boxId, from) => http.get(`/boxes/${boxId}/programming`, { from }),
  copyImpact: (boxId, copy) => http.get(`/boxes/${boxId}/programming/copy-impact`, copy),
  copy: (boxId, copy) => http.post(`/boxes/${boxId}/programming/copy`, copy),
});
