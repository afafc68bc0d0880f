export default (http) => ({
  signUp: (body) => http.post('/auth/sign-up', body),
  signIn: (body) => http.post('/auth/sign-in', body),
  signOut: (refreshToken) => http.post('/auth/sign-out', { refreshToken }),
  requestCode: (email) => http.post('/auth/request-code', { email }),
  redeemCode: (body) => http.post('/auth/redeem-code', body),
  me: () => http.get('/me'),
});
