export const classTitle = ({ type, workoutTitle }) => (workoutTitle ? `${type} · ${workoutTitle}` : type);
