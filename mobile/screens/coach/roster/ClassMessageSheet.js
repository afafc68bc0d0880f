import { Heading } from '../../../components';
import { useAnnouncements } from '../../../src/hooks/announcements';
import { useWords } from '../../../src/i18n/words';
import MessageSheet from '../../common/announcements/MessageSheet';
import SentMessage from '../../common/announcements/SentMessage';
import { useDesk } from './DeskContext';

const ClassMessageSheet = ({ onClose }) => {
  const { session } = useDesk();
  const t = useWords();
  const audience = { sessionId: session.id };
  const { data: sent = [] } = useAnnouncements(audience);
  return (
    <MessageSheet audience={audience} onClose={onClose}>
      {sent.length > 0 && <Heading variant="caps" title={t('announcements.class.sent')} />}
      {sent.map((announcement) => (
        <SentMessage key={announcement.id} announcement={announcement} />
      ))}
    </MessageSheet>
  );
};

export default ClassMessageSheet;
