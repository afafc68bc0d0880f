import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, Loaded, LongList } from '../../../components';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { useBoards } from '../../../src/hooks/results';
import DayStrip from '../../common/classes/DayStrip';
import ZoneNote from '../../common/classes/ZoneNote';
import BoardCard from './BoardCard';

const Boards = ({ listStyle }) => {
  const { t } = useTranslation();
  const { box } = useMe();
  const today = useBoxToday();
  const [picked, setPicked] = useState(null);
  const date = picked ?? today;
  const boards = useBoards(box.id, date);
  return (
    <LongList
      data={boards.data ?? []}
      renderItem={({ item }) => <BoardCard board={item} />}
      onRefresh={boards.refetch}
      contentContainerStyle={listStyle}
      header={
        <>
          <DayStrip date={date} onChange={setPicked} />
          <ZoneNote date={date} timeZone={box.timeZone} />
        </>
      }
      empty={
        <Loaded query={boards}>
          {() => (
            <Empty icon="podium-gold" title={t('community.boards.empty')} hint={t('community.boards.emptyHint')} />
          )}
        </Loaded>
      }
    />
  );
};

export default Boards;
