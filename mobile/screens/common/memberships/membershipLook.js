export const PENDING_ICON = 'cash-clock';

export const planIcon = ({ classCount }) => (classCount ? 'ticket-outline' : 'infinity');

const PHASE_TONES = { pending: 'waiting', expiring: 'waiting', upcoming: 'highlight', active: 'positive' };

export const phaseTone = ({ phase }) => PHASE_TONES[phase] ?? 'inkSoft';

export const isPast = ({ phase }) => !(phase in PHASE_TONES);
