/** The `answers` of the calls that won, and the codes of the others' `refusals`. */
export const race = async (calls) => {
  const outcomes = await Promise.allSettled(calls);
  const withStatus = (wanted) => outcomes.filter(({ status }) => status === wanted);
  return {
    answers: withStatus('fulfilled').map(({ value }) => value),
    refusals: withStatus('rejected').map(({ reason }) => reason.code),
  };
};
