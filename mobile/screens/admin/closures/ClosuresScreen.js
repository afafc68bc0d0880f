import { SUBJECTS } from '@kettlehour/rules/events';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { ActionButton, Segments } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { refreshQueries } from '../../../src/services/refresh';
import MessageSheet from '../../common/announcements/MessageSheet';
import Page from '../../common/Page';
import BoxMessages from './BoxMessages';
import Closures from './Closures';
import ClosureSheet from './ClosureSheet';

const AddButton = ({ showsClosures }) => {
  const t = useWords();
  const { box } = useMe();
  const [isAdding, setAdding] = useState(false);
  const handleClose = () => setAdding(false);
  return (
    <>
      <ActionButton
        icon={showsClosures ? 'door-closed' : 'bullhorn-outline'}
        title={t(showsClosures ? 'closures.form.title' : 'announcements.box.title')}
        onPress={() => setAdding(true)}
      />
      {isAdding && showsClosures && <ClosureSheet onClose={handleClose} />}
      {isAdding && !showsClosures && <MessageSheet audience={{ boxId: box.id }} onClose={handleClose} />}
    </>
  );
};

const ClosuresScreen = () => {
  const t = useWords();
  const queryClient = useQueryClient();
  const [view, setView] = useState('closures');
  const showsClosures = view === 'closures';

  return (
    <Page
      title={t('admin.closures.title')}
      onRefresh={() => refreshQueries(queryClient, [SUBJECTS.closures, SUBJECTS.announcements])}
      footer={<AddButton showsClosures={showsClosures} />}
    >
      <Segments
        label={t('admin.closures.title')}
        value={view}
        onChange={setView}
        options={['closures', 'announcements'].map((value) => ({ value, title: t(`${value}.title`) }))}
      />
      {showsClosures ? <Closures /> : <BoxMessages />}
    </Page>
  );
};

export default ClosuresScreen;
