export const PHASE_TONES = { lead_in: 'phaseLeadIn', work: 'phaseWork', rest: 'phaseRest', done: 'phaseDone' };
