import { dotted } from './dotted';

export const classTitle = ({ type, workoutTitle }) => dotted(type, workoutTitle);
