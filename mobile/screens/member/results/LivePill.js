import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components';

const LivePill = () => {
  const { t } = useTranslation();
  return <StatusPill tone="positive" icon="circle-medium" title={t('results.board.live')} />;
};

export default LivePill;
