import { unlessGone } from './failures';

export default (http) => {
  const list = (boxId) => http.list(`/boxes/${boxId}/closures`);
  const reread = async ({ id, boxId }) => (await list(boxId)).find((closure) => closure.id === id);
  return {
    list,
    impact: (boxId, body) => http.post(`/boxes/${boxId}/closure-impact`, body),
    create: (boxId, body) => http.post(`/boxes/${boxId}/closures`, body, { reread }),
    // One that is gone was reopened by someone else, or by a try whose answer was lost.
    reopen: (id) => http.delete(`/closures/${id}`).catch(unlessGone),
  };
};
