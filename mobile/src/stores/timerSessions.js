import { SUBJECTS } from '@kettlehour/rules/events';
import { queryKeys } from '@kettlehour/rules/queryKeys';
import i18n from '../i18n';
import { timerName } from '../utils/timerText';
import { queueWrite } from './outbox';

export const TIMER_WRITE = 'timerSession';

export const sessionRecord = (id) => `${TIMER_WRITE}/${id}`;

/** Changes the history through the outbox. `action` is add, edit or remove. */
export const queueSession = (action, session) =>
  queueWrite({
    kind: TIMER_WRITE,
    record: sessionRecord(session.id),
    title: i18n.t(`timer.queued.${action}`, { name: timerName(session) }),
    data: { action, session },
    refreshes: [SUBJECTS.timerSessions, SUBJECTS.streak, queryKeys.progressLog('entries')],
    call: (api) => (action === 'remove' ? api.timerSessions.remove(session.id) : api.timerSessions.save(session)),
  });
