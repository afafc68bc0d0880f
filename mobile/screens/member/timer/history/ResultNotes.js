import { isCapped, isCutShort, roundsTappedOf } from '@kettlehour/rules/timer/sessions';
import { formatDuration } from '@kettlehour/rules/typed';
import { Callout } from '../../../../components';
import { useWords } from '../../../../src/i18n/words';

/** What the result form says of its timer `session`. `reason` is why its class will not take the result. */
const ResultNotes = ({ session, reason }) => {
  const t = useWords();
  const { result, elapsedSec } = session;
  return (
    <>
      {reason && <Callout icon="link-variant-off" title={t('timer.result.staysSolo')} detail={reason} />}
      {!result && isCutShort(session) && !isCapped(session) && (
        <Callout
          icon="flag-outline"
          title={t('timer.result.cutShort', roundsTappedOf(session))}
          detail={t('timer.result.cutShortHint', { time: formatDuration(elapsedSec) })}
        />
      )}
    </>
  );
};

export default ResultNotes;
