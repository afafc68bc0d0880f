export const PENDING_ICON = 'cash-clock';

export const PAUSE_ICON = 'pause';

export const planIcon = ({ classCount, classesPerWeek }) => {
  if (classCount) return 'ticket-outline';
  return classesPerWeek ? 'calendar-week-outline' : 'infinity';
};

const PHASE_TONES = {
  pending: 'waiting',
  expiring: 'waiting',
  upcoming: 'highlight',
  paused: 'highlight',
  active: 'positive',
};

export const phaseTone = ({ phase }) => PHASE_TONES[phase] ?? 'inkSoft';

export const isPast = ({ phase }) => !(phase in PHASE_TONES);
