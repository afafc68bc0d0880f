/**
 * Previews `input`, and writes it if `agrees(impact, isAgain)` resolves to true. If it would do something else by
 * then, that is asked again. Resolves to whether it was done, and throws a failure.
 */
export const writeIfAgreed = ({ preview, write }, input, agrees) => {
  const attempt = async (isAgain) => {
    const impact = await preview.send(input);
    if (!(await agrees(impact, isAgain))) return false;
    try {
      await write.send({ ...input, impactToken: impact.token });
      return true;
    } catch (error) {
      if (error.code !== 'impact_changed') throw error;
      return attempt(true);
    }
  };
  return attempt(false);
};
