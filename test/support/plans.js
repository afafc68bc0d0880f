const step = (kind) => (sec, name) => ({ kind, sec, ...(name && { name }) });

export const work = step('work');
export const rest = step('rest');
export const block = (rounds, ...steps) => ({ rounds, steps });

export const STATIONS = ['Wall balls', 'Sumo deadlift high pulls', 'Box jumps', 'Push presses', 'Row'];

export const FIVE_STATIONS = [block(3, ...STATIONS.map((name) => work(60, name)), rest(60))];
export const TWO_AMRAPS = [block(1, work(300), rest(120), work(300))];
export const TIMED_ROUNDS = [block(3, work(null), rest(180))];
