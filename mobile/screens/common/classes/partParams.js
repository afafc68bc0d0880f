/** The params by which a screen opens on a `partOf`. With one workout it follows the class to any other. */
export const partParams = ({ id, workoutIds, workoutId }) => ({
  sessionId: id,
  ...(workoutIds.length > 1 && { workoutId }),
});
