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
