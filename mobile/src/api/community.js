export default (http) => ({
  feed: (boxId, cursor) => http.get(`/boxes/${boxId}/feed`, { cursor }),
  cheer: (itemId) => http.put(`/feed-items/${itemId}/cheer`),
  takeCheerBack: (itemId) => http.delete(`/feed-items/${itemId}/cheer`),
  month: (boxId) => http.get(`/boxes/${boxId}/month`),
  hallOfFame: (boxId, cursor) => http.get(`/boxes/${boxId}/hall-of-fame`, { cursor }),
  myReview: (sessionId) => http.get(`/classes/${sessionId}/review`),
  saveReview: (sessionId, body) => http.put(`/classes/${sessionId}/review`, body),
  changeReview: (sessionId, changes) => http.patch(`/classes/${sessionId}/review`, changes),
  removeReview: (sessionId) => http.delete(`/classes/${sessionId}/review`),
  reviewPrompt: (boxId) => http.get(`/boxes/${boxId}/review-prompt`),
});
