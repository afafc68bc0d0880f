import { useState } from 'react';
import { ActionButton, Empty, Heading, LongList, Panel, PanelSlice, SearchBox } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { classOnDay } from '../../../src/utils/classText';
import DeskRow from './DeskRow';
import DueRow from './DueRow';
import SettleSheet from './SettleSheet';

const SEARCH_FROM = 8;

const DueList = ({ due, owing, tickedIds, onTick, onRefresh }) => {
  const t = useWords();
  const formats = useFormats();
  const { box } = useMe();
  const [settlingId, setSettlingId] = useState(null);
  const settling = owing.find(({ id }) => id === settlingId);
  const toggle = ({ id }) =>
    onTick(tickedIds.includes(id) ? tickedIds.filter((each) => each !== id) : [...tickedIds, id]);

  const renderVisit = (visit) => (
    <DeskRow key={visit.id} member={visit.member} what={classOnDay(visit, box.timeZone, formats)}>
      <ActionButton
        small
        kind="soft"
        title={t('renewals.owing.settle')}
        label={t('renewals.owing.settleLabel', {
          name: visit.member.name,
          visit: classOnDay(visit, box.timeZone, formats),
        })}
        onPress={() => setSettlingId(visit.id)}
      />
    </DeskRow>
  );

  const header = (
    <>
      {(due.count >= SEARCH_FROM || due.search !== '') && (
        <SearchBox label={t('memberships.requests.search')} value={due.search} onChange={due.setSearch} />
      )}
      {owing.length > 0 && !tickedIds && due.search === '' && (
        <>
          <Heading variant="caps" title={t('renewals.owing.count', { count: owing.length })} />
          <Panel screenful={10}>{owing.map(renderVisit)}</Panel>
          {due.count > 0 && <Heading variant="caps" title={t('memberships.title')} />}
        </>
      )}
    </>
  );
  const empty =
    due.count > 0 ? (
      <Empty icon="magnify" tone="inkSoft" title={t('renewals.noMatch')} />
    ) : (
      <Empty icon="check-all" tone="positive" title={t('renewals.empty')} hint={t('renewals.emptyHint')} />
    );

  return (
    <>
      <LongList
        joined
        data={due.rows}
        header={header}
        empty={due.count === 0 && owing.length > 0 ? null : empty}
        onRefresh={onRefresh}
        renderItem={({ item, index }) => (
          <PanelSlice first={index === 0} last={index === due.rows.length - 1}>
            <DueRow
              key={item.id}
              row={item}
              due={due}
              isTicked={tickedIds?.includes(item.id)}
              onTick={tickedIds && (() => toggle(item))}
            />
          </PanelSlice>
        )}
      />
      {settling && <SettleSheet visit={settling} onClose={() => setSettlingId(null)} />}
    </>
  );
};

export default DueList;
