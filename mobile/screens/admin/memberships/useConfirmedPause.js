import { pauseLength } from '@kettlehour/rules/pauses';
import { useMe } from '../../../src/hooks/me';
import { useConfirm } from '../../../src/hooks/questions';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { datesText } from '../../../src/utils/membershipText';
import { writeIfAgreed } from '../../../src/utils/writeIfAgreed';
import PausedBookings from './PausedBookings';

/** Gives a function that shows what it would do to `add` or `end` a pause, and does it if the admin agrees. */
export const useConfirmedPause = (action, writes, noAccount) => {
  const t = useWords('memberships');
  const formats = useFormats();
  const { box } = useMe();
  const confirm = useConfirm();

  return (input) =>
    writeIfAgreed(writes, input, (impact, isAgain) => {
      const { end, renewals, bookings } = impact;
      const sentences = [
        end && t('pause.newEnd', { day: formats.date(end) }),
        renewals.length > 0 &&
          t('manage.renewalMoves', { count: renewals.length, dates: datesText(renewals[0], formats) }),
        t('pause.bookings', { count: bookings.length, context: noAccount && 'untold' }),
      ];
      return confirm({
        title: t(`pause.${action}Title`, { count: pauseLength(impact) }),
        message: sentences.filter(Boolean).join(' '),
        details: <PausedBookings bookings={bookings} timeZone={box.timeZone} isAgain={isAgain} />,
        yes: t(`pause.${action}Yes`),
        no: t('pause.no'),
        kind: bookings.some(({ movesTo }) => !movesTo) ? 'danger' : 'main',
      });
    });
};
