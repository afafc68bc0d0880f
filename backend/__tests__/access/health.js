export default {
  'GET /health': { allow: 'anyone' },
};
