import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../components';

const LivePill = ({ style }) => {
  const { t } = useTranslation();
  return <StatusPill tone="positive" icon="circle-medium" title={t('results.board.live')} style={style} />;
};

export default LivePill;
