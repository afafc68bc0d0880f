import { useState } from 'react';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import OptInSheet from '../results/OptInSheet';
import PrivateNote from '../results/PrivateNote';

/** Offers the month, and then the leaderboard, without which no podium earns points. */
const MonthOptIns = () => {
  const t = useWords('community.month');
  const { box } = useMe();
  const [hasJoined, setHasJoined] = useState(false);
  return (
    <>
      <PrivateNote box={box} optIn="monthlyOptIn" hint={t('privateHint')} onJoined={() => setHasJoined(true)} />
      {box.monthlyOptIn && (
        <PrivateNote box={box} optIn="leaderboardOptIn" title={t('noPodiums')} hint={t('noPodiumsHint')} />
      )}
      {hasJoined && !box.optInAsked && <OptInSheet box={box} />}
    </>
  );
};

export default MonthOptIns;
