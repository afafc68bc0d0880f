import { chance } from './chance.js';

/** A believable score: each athlete has a level, and each day its form. Level 0 meets Advanced and 1 meets Elite. */
export const demoScore = ({ userId, sessionId, workout }) => {
  const { scoreType, bands, capSec, repsPerRound } = workout;
  const level = chance('level', userId) * 1.5 - 0.5 + (chance('form', userId, sessionId) - 0.5) * 0.7;
  const value = Math.round(bands.advanced + Math.min(level, 1 + (level - 1) / 3) * (bands.elite - bands.advanced));
  const rx = level > -0.1 || chance('rx', userId, sessionId) < 0.4;
  if (scoreType === 'reps') return { reps: value, rx };
  if (scoreType === 'rounds_reps') return { rounds: Math.floor(value / repsPerRound), reps: value % repsPerRound, rx };
  return value < capSec * 0.9 ? { scoreSec: value, rx } : { capped: true, reps: Math.round((24 * capSec) / value), rx };
};
