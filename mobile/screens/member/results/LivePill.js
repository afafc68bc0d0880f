import { StatusPill } from '../../../components';
import { useWords } from '../../../src/i18n/words';

const LivePill = ({ style }) => {
  const t = useWords();
  return <StatusPill tone="positive" icon="circle-medium" title={t('results.board.live')} style={style} />;
};

export default LivePill;
