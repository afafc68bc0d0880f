import { Empty, Loaded } from '../../../components';
import { useAnnouncements } from '../../../src/hooks/announcements';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import SentMessage from '../../common/announcements/SentMessage';

const BoxMessages = () => {
  const t = useWords('announcements.box');
  return (
    <Loaded query={useAnnouncements({ boxId: useMe().box.id })} rows={2}>
      {(sent) =>
        sent.length > 0 ? (
          sent.map((announcement) => <SentMessage key={announcement.id} announcement={announcement} />)
        ) : (
          <Empty icon="bullhorn-outline" title={t('none')} hint={t('noneHint')} />
        )
      }
    </Loaded>
  );
};

export default BoxMessages;
