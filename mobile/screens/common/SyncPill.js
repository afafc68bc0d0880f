import { StatusPill } from '../../components';
import { useWords } from '../../src/i18n/words';

const LOOKS = {
  waiting: { icon: 'cloud-upload-outline', tone: 'waiting' },
  refused: { icon: 'cloud-alert-outline', tone: 'danger' },
};

/** Says that an outbox entry is waiting or was refused; nothing once it is sent. */
const SyncPill = ({ entry }) => {
  const t = useWords();
  const look = LOOKS[entry?.state];
  return look ? <StatusPill title={t(`common.sync.${entry.state}`)} {...look} /> : null;
};

export default SyncPill;
