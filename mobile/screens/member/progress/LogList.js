import { useCallback, useDeferredValue, useState } from 'react';
import { Column, Empty, Link, Loaded, LongList, Row, SearchBox } from '../../../components';
import { importsRead } from '../../../src/hooks/logbookImports';
import { useLogRows } from '../../../src/hooks/logRows';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { useWords } from '../../../src/i18n/words';
import LogRow from './LogRow';
import ResultSheet from './ResultSheet';

const NO_ROWS = [];

/** Every entry by date. One of a movement opens that movement. */
const LogList = ({ onOpen, onLog, onImport }) => {
  const t = useWords();
  const [typed, setTyped] = useState('');
  const [opened, setOpened] = useState(null);
  const search = useDeferredValue(typed.trim());
  const rows = useLogRows(search);
  const readAhead = useReadAhead();

  const renderRow = useCallback(
    ({ item: { id, ...row } }) => (
      <LogRow {...row} onPress={() => (row.movement ? onOpen(row.movement.id) : setOpened(row.entry))} />
    ),
    [onOpen],
  );
  const renderEmpty = () =>
    search ? (
      <Empty icon="magnify" title={t('progress.log.noMatch')} hint={t('progress.log.noMatchHint')} />
    ) : (
      <Empty
        icon="notebook-outline"
        title={t('progress.log.empty')}
        hint={t('progress.log.emptyHint')}
        action={{ title: t('progress.list.log'), icon: 'plus', onPress: onLog }}
      />
    );

  return (
    <>
      <LongList
        joined
        data={rows.data ?? NO_ROWS}
        header={
          <Row gap={12}>
            <Column grow>
              <SearchBox label={t('progress.log.search')} value={typed} onChange={setTyped} maxLength={60} />
            </Column>
            <Link
              title={t('progress.import.open')}
              label={t('progress.import.title')}
              onPressIn={() => readAhead(...importsRead())}
              onPress={onImport}
            />
          </Row>
        }
        renderItem={renderRow}
        empty={<Loaded query={rows}>{renderEmpty}</Loaded>}
        pages={rows}
        onRefresh={rows.refetch}
      />
      {opened && <ResultSheet entry={opened} onClose={() => setOpened(null)} />}
    </>
  );
};

export default LogList;
