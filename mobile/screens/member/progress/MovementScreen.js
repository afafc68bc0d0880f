import { offeredAs, unitFor } from '@kettlehour/rules/progress/kinds';
import { bestOf } from '@kettlehour/rules/progress/prs';
import { useState } from 'react';
import { Heading, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useMovement } from '../../../src/hooks/progress';
import { useWords } from '../../../src/i18n/words';
import { describeEntry } from '../../../src/utils/logbookText';
import { kindReached } from '../../../src/utils/progressText';
import EntrySheet from './EntrySheet';
import KindChoice from './KindChoice';
import LogPage from './LogPage';
import MissingLog from './MissingLog';
import MovementSheet from './MovementSheet';
import Percentages from './Percentages';
import RepBests from './RepBests';
import ResultSheet from './ResultSheet';
import TrendCard from './TrendCard';
import UnitOffer from './UnitOffer';

// A light set of five would only drag down the graph of singles.
const graphOf = (marks = []) => marks.filter((mark) => mark.leads || kindReached(mark) === mark.kind);

const History = ({ movement, adding, onRefresh }) => {
  'use memo';
  const t = useWords();
  const { weightUnit } = useMe().user;
  const { logs, prs, entries } = movement;
  const [chosenKind, setKind] = useState(movement.best ? kindReached(movement.best) : movement.kinds[0]);
  const [entry, setEntry] = useState(adding ? {} : null);
  const [editing, setEditing] = useState(false);

  const kind = movement.kinds.includes(offeredAs(chosenKind)) ? chosenKind : movement.kinds[0];
  const tab = offeredAs(kind);
  const log = graphOf(logs[kind]);
  const best = bestOf(log);
  const max = tab === '1rm' ? bestOf(logs['1rm'] ?? []) : undefined;
  const hint = t(`progress.kindHints.${tab}`);
  const rowOf = (shown) => ({
    ...describeEntry(shown, { name: movement.name, kind }),
    isPr: prs.some(({ id }) => id === shown.id),
  });
  const isResult = entry?.id && entry.source !== 'typed';

  return (
    <>
      <LogPage
        title={movement.name}
        log={entries}
        unit={best?.unit}
        rowOf={rowOf}
        emptyHint={hint}
        onOpen={setEntry}
        onRefresh={onRefresh}
      >
        {movement.own && (
          <Heading
            variant="caps"
            title={t('progress.movement.own')}
            link={{ title: t('progress.movement.edit'), onPress: () => setEditing(true) }}
          />
        )}
        {movement.description !== '' && <Text tone="inkSoft">{movement.description}</Text>}
        <KindChoice kinds={movement.kinds} kind={kind} onChange={setKind} />
        {max && logs['2rm'] && <RepBests logs={logs} unit={max.unit} kind={kind} onChange={setKind} />}
        {best && <TrendCard key={kind} ranked log={log} unit={best.unit} />}
        {!best && entries.length > 0 && (
          <Text tone="inkSoft">{t('progress.movement.noBest', { kind: t(`progress.kinds.${kind}`) })}</Text>
        )}
        <UnitOffer latest={log[log.length - 1]} />
        {max && logs['1rm'].some(({ reps }) => reps === 1) && <Percentages max={max} />}
      </LogPage>
      {isResult && <ResultSheet entry={entry} onClose={() => setEntry(null)} />}
      {entry && !isResult && (
        <EntrySheet
          movement={movement}
          entry={{ kind, unit: unitFor(kind, weightUnit), ...entry }}
          onSaved={(saved) => setKind(saved.kind)}
          onClose={() => setEntry(null)}
        />
      )}
      {editing && <MovementSheet movement={movement} onClose={() => setEditing(false)} />}
    </>
  );
};

const MovementScreen = ({ route: { params } }) => {
  const query = useMovement(params.movementId);
  if (!query.data) return <MissingLog query={query} />;
  return <History key={params.movementId} movement={query.data} adding={params.adding} onRefresh={query.refetch} />;
};

export default MovementScreen;
