import { joinWithDots } from './joinWithDots';

export const classTitle = ({ type, workoutTitle }) => joinWithDots(type, workoutTitle);

/** "Warm-up + Back squat + Fran", or undefined for none. */
export const partsTitle = (parts) => parts.map(({ title }) => title).join(' + ') || undefined;
