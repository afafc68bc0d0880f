import { onlineManager } from '@tanstack/react-query';
import i18n from '../i18n';
import { toast, useMessages } from './messages';
import { useOutbox } from './outbox';

// On a good network the answer comes sooner, and one toast is enough.
const USUAL_ANSWER_MS = 500;

// An answer can come much later, and must not take a failure or its Retry off the screen.
const isToastUrgent = () => {
  const { tone, action } = useMessages.getState().toast ?? {};
  return tone === 'danger' || Boolean(action);
};

/**
 * Tells how the queued writes with these `ids` fare: saved on this phone for now, then why one was refused, or `done`
 * once the server has taken them all. `explains` picks the refusals that the screen itself tells of.
 */
export const reportQueued = (ids, done, explains) => {
  const onPhone = i18n.t('common.sync.onPhone');
  const timeout = setTimeout(() => toast.info(onPhone), onlineManager.isOnline() ? USUAL_ANSWER_MS : 0);

  const report = ({ entries }) => {
    const writes = entries.filter(({ id }) => ids.includes(id));
    const refused = writes.find(({ state }) => state === 'refused');
    if (!refused && writes.some(({ state }) => state === 'waiting')) return;
    stop();
    clearTimeout(timeout);
    if (useMessages.getState().toast?.message === onPhone) toast.hide();
    if (refused && explains?.(refused)) return;
    if (refused) toast.failure(i18n.t('common.sync.refusedBecause', { reason: refused.reason }));
    // With none left, they were discarded or their owner signed out.
    else if (done && writes.length > 0 && !isToastUrgent()) toast.success(done);
  };
  const stop = useOutbox.subscribe(report);
  toast.hide();
  report(useOutbox.getState());
};
