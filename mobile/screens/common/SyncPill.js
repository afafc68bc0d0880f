import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../components';

const LOOKS = {
  waiting: { icon: 'cloud-upload-outline', tone: 'waiting' },
  refused: { icon: 'cloud-alert-outline', tone: 'danger' },
};

/** Says that an outbox entry is waiting or was refused; nothing once it is sent. */
const SyncPill = ({ entry }) => {
  const { t } = useTranslation();
  const look = LOOKS[entry?.state];
  return look ? <StatusPill title={t(`common.sync.${entry.state}`)} {...look} /> : null;
};

export default SyncPill;
