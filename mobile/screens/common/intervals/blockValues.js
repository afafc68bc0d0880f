import { formatDuration } from '@kettlehour/rules/typed';

export const settingText = ({ unit }, value) => {
  if (value === null) return '';
  return unit === 'count' ? String(value) : formatDuration(value);
};

/** An open step has no time. */
export const stepValues = ({ kind, sec, name }) => ({ kind, sec: sec ? formatDuration(sec) : '', name: name ?? '' });

/** Blocks as the editor's texts. */
export const blockValues = (blocks) =>
  blocks.map(({ rounds, steps }) => ({ rounds: String(rounds), steps: steps.map(stepValues) }));
