import { useEffect, useState } from 'react';
import { ActionButton, Panel, Sheet, Text, ToggleRow } from '../../../components';
import { usePrOf } from '../../../src/hooks/logbook';
import { useSetOptIns } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { useNewResult } from '../../../src/stores/newResult';

// An iPhone may not open one sheet as another closes.
const BETWEEN_SHEETS_MS = 400;

const useIsCelebrating = () => {
  const pr = usePrOf(useNewResult().writeId);
  const [wasShown, setShown] = useState(false);
  if (pr && !wasShown) setShown(true);
  const hasClosed = wasShown && !pr;
  useEffect(() => {
    if (!hasClosed) return undefined;
    const timeout = setTimeout(() => setShown(false), BETWEEN_SHEETS_MS);
    return () => clearTimeout(timeout);
  }, [hasClosed]);
  return wasShown || pr !== null;
};

/** The question that follows someone's first result in a box, or their joining the month. Closing it is a no. */
const OptInSheet = ({ box }) => {
  const t = useWords();
  const setOptIns = useSetOptIns(box);
  // Undefined until its switch is touched, so that an answer leaves the month as it is.
  const [monthlyOptIn, setMonthlyOptIn] = useState();
  const [isOver, setOver] = useState(false);
  const answer = (optIns) => () => {
    setOver(true);
    setOptIns.run(optIns);
  };
  const isCelebrating = useIsCelebrating();
  if (isOver || isCelebrating) return null;
  return (
    <Sheet title={t('results.optIn.title')} onClose={answer({ leaderboardOptIn: false })}>
      <Text tone="inkSoft">{t('results.optIn.about', { box: box.name })}</Text>
      <Panel>
        <ToggleRow
          title={t('results.optIn.monthly')}
          detail={t('results.optIn.monthlyHint')}
          value={monthlyOptIn ?? box.monthlyOptIn}
          onChange={setMonthlyOptIn}
        />
      </Panel>
      <ActionButton title={t('results.optIn.yes')} onPress={answer({ leaderboardOptIn: true, monthlyOptIn })} />
      <ActionButton
        small
        kind="plain"
        title={t('results.optIn.no')}
        onPress={answer({ leaderboardOptIn: false, monthlyOptIn })}
      />
      <Text variant="meta" tone="inkFaint" center>
        {t('results.optIn.later')}
      </Text>
    </Sheet>
  );
};

export default OptInSheet;
