import { joinWithDots } from './joinWithDots';

export const classTitle = ({ type, workoutTitle }) => joinWithDots(type, workoutTitle);
