export const MODE_ICONS = {
  for_time: 'flag-checkered',
  amrap: 'infinity',
  emom: 'clock-time-twelve-outline',
  tabata: 'lightning-bolt-outline',
  rft: 'repeat',
  stopwatch: 'timer-outline',
  countdown: 'timer-sand',
  intervals: 'view-week-outline',
};

export const PHASE_TONES = { lead_in: 'phaseLeadIn', work: 'phaseWork', rest: 'phaseRest', done: 'phaseDone' };
