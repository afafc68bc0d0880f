import { memo, useState } from 'react';
import { Empty, Loaded, Panel, SearchBox, Sheet, Text } from '../../../components';
import { usePeopleSearch } from '../../../src/hooks/people';
import { useConfirm } from '../../../src/hooks/questions';
import { isUnpaidWalkIn } from '../../../src/hooks/roster';
import { useWords } from '../../../src/i18n/words';
import { reportQueued } from '../../../src/stores/reportQueued';
import { countInView } from '../../common/countInView';
import PersonRow from '../../common/people/PersonRow';
import { useDesk } from './DeskContext';
import GuestRow from './GuestRow';

const MOST_SHOWN = 25;
const HEIGHTS = { rest: 245, rows: Array(MOST_SHOWN).fill(61) };

const PersonChoice = ({ person, onChoose }) => (
  <PersonRow person={person} chevron={false} onPress={() => onChoose(person)} />
);

const WalkInRow = memo(PersonChoice);

const WalkInSheet = ({ onClose }) => {
  'use memo';
  const { session, rows, move } = useDesk();
  const t = useWords();
  const confirm = useConfirm();
  const [query, setQuery] = useState('');
  const isSearch = query.trim() !== '';
  const people = usePeopleSearch(session.boxId, query, { withLapsed: isSearch });
  const listed = new Set(rows.filter(({ status }) => status !== 'cancelled').map(({ userId }) => userId));

  const letIn = async (athlete, owing) => {
    const writeId = await move({ athlete }, 'checked_in', { owing });
    if (!writeId) return;
    onClose();
    reportQueued([writeId], t('coach.walkIn.added', { name: athlete.name }), isUnpaidWalkIn);
  };

  const handleChoose = async ({ id, name, photoUrl, planName, pausedUntil }) => {
    const owing = !planName || Boolean(pausedUntil);
    const question = {
      title: t(pausedUntil ? 'renewals.owing.letInPaused' : 'renewals.owing.letInTitle', { name }),
      message: t('renewals.owing.letInMessage'),
      yes: t('renewals.owing.letIn'),
      kind: 'main',
    };
    if (!owing || (await confirm(question))) await letIn({ id, name, photoUrl }, owing);
  };

  const renderPeople = () => {
    const found = people.found.filter(({ id }) => !listed.has(id));
    if (found.length === 0 && isSearch) {
      return (
        <Text variant="detail" tone="inkFaint" center>
          {people.found[0] ? t('people.guest.listed', { name: people.found[0].name }) : t('people.guest.noMatch')}
        </Text>
      );
    }
    if (found.length === 0) {
      return <Empty icon="account-search-outline" title={t('coach.walkIn.none')} hint={t('coach.walkIn.noneHint')} />;
    }
    return (
      <>
        <Panel screenful={countInView(HEIGHTS.rows, HEIGHTS.rest)}>
          {found.slice(0, MOST_SHOWN).map((person) => (
            <WalkInRow key={person.id} person={person} onChoose={handleChoose} />
          ))}
        </Panel>
        {found.length > MOST_SHOWN && (
          <Text variant="detail" tone="inkFaint" center>
            {t('coach.walkIn.more', { count: found.length - MOST_SHOWN })}
          </Text>
        )}
      </>
    );
  };

  return (
    <Sheet tall title={t('coach.walkIn.title')} onClose={onClose}>
      <SearchBox label={t('coach.walkIn.search')} value={query} onChange={setQuery} />
      <Text variant="detail" tone="inkSoft">
        {t('coach.walkIn.hint')}
      </Text>
      <Loaded query={people.current}>{renderPeople}</Loaded>
      {isSearch && <GuestRow typed={query} onAdd={(guest) => letIn(guest, true)} />}
    </Sheet>
  );
};

export default WalkInSheet;
