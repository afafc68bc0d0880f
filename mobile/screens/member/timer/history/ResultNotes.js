import { isCapped, isCutShort } from '@kettlehour/rules/timer/sessions';
import { formatDuration } from '@kettlehour/rules/typed';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../../components';

/** What the result form says of its timer `session`. `reason` is why its class will not take the result. */
const ResultNotes = ({ session, reason }) => {
  const { t } = useTranslation();
  const { result, roundsDone, config, elapsedSec } = session;
  return (
    <>
      {reason && <Callout icon="link-variant-off" title={t('timer.result.staysSolo')} detail={reason} />}
      {!result && isCutShort(session) && !isCapped(session) && (
        <Callout
          icon="flag-outline"
          title={t('timer.result.cutShort', { roundsDone, rounds: config.rounds })}
          detail={t('timer.result.cutShortHint', { time: formatDuration(elapsedSec) })}
        />
      )}
    </>
  );
};

export default ResultNotes;
