import { matchesMovement, MOVEMENT_ORDERS, sortMovements } from '@kettlehour/rules/progress/movements';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton, Chips, Dropdown, Empty, LongList, Row, SearchBox } from '../../../components';
import { useSectionAhead } from '../../../src/hooks/logbook';
import { useWords } from '../../../src/i18n/words';
import MovementRow from './MovementRow';
import MovementSheet from './MovementSheet';

const inGroups = (movements) =>
  movements.map((movement, index) => ({
    id: movement.id,
    movement,
    first: movements[index - 1]?.category !== movement.category,
    last: movements[index + 1]?.category !== movement.category,
  }));

/** Movements by category. `intro` makes way during a search. When `choosing`, all show, the logged ones first. */
const MovementList = ({ movements, intro, choosing, onOpen, onRefresh }) => {
  const t = useWords();
  const readAhead = useSectionAhead();
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState(choosing ? 'all' : 'logged');
  const [order, setOrder] = useState(choosing ? 'date' : 'name');
  const [adding, setAdding] = useState(false);
  const isSearching = query.trim() !== '';
  const hasEntries = movements.some(({ isLogged }) => isLogged);
  const showsAll = isSearching || !hasEntries || scope === 'all';

  const sorted = useMemo(() => sortMovements(movements, order), [movements, order]);
  const rows = useMemo(
    () => inGroups(sorted.filter((movement) => (showsAll ? matchesMovement(movement, query) : movement.isLogged))),
    [sorted, showsAll, query],
  );

  const renderRow = useCallback(
    ({ item: { id, ...row } }) => <MovementRow {...row} onPressIn={() => readAhead(id)} onPress={() => onOpen(id)} />,
    [readAhead, onOpen],
  );

  const optionsOf = (group, values) => values.map((value) => ({ value, title: t(`progress.list.${group}.${value}`) }));
  const handleScope = (chosen) => {
    setQuery('');
    setScope(chosen);
  };

  const header = (
    <>
      {!isSearching && intro}
      <SearchBox label={t('progress.list.search')} value={query} onChange={setQuery} maxLength={60} />
      {hasEntries && !choosing && (
        <Row wrap style={styles.controls}>
          <Chips
            label={t('progress.list.show')}
            options={optionsOf('scopes', ['logged', 'all'])}
            value={showsAll ? 'all' : 'logged'}
            onChange={handleScope}
          />
          <Dropdown
            icon="sort"
            label={t('progress.list.sort')}
            options={optionsOf('orders', MOVEMENT_ORDERS)}
            value={order}
            onChange={setOrder}
          />
        </Row>
      )}
    </>
  );

  return (
    <>
      <LongList
        joined
        data={rows}
        header={header}
        renderItem={renderRow}
        empty={<Empty icon="magnify" title={t('progress.list.noMatch')} hint={t('progress.list.noMatchHint')} />}
        ListFooterComponent={
          <ActionButton
            kind="soft"
            icon="plus"
            title={t('progress.list.addOwn')}
            onPress={() => setAdding(true)}
            style={styles.addOwn}
          />
        }
        onRefresh={onRefresh}
      />
      {adding && <MovementSheet name={query.trim()} onAdded={onOpen} onClose={() => setAdding(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', marginTop: -4, marginBottom: -8 },
  addOwn: { marginTop: 4 },
});

export default MovementList;
