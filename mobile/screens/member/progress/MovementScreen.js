import { bestOf, unitFor } from '@kettlehour/rules/progress/prs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading, Segments, Text } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useMovements } from '../../../src/hooks/progress';
import EntrySheet from './EntrySheet';
import LogPage from './LogPage';
import MissingLog from './MissingLog';
import MovementSheet from './MovementSheet';
import Percentages from './Percentages';
import TrendCard from './TrendCard';
import UnitOffer from './UnitOffer';

const MovementScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { weightUnit } = useMe().user;
  const movements = useMovements();
  const movement = movements.data?.find(({ id }) => id === params.movementId);
  const [chosenKind, setKind] = useState(movement?.best?.kind);
  const [entry, setEntry] = useState(params.adding ? {} : null);
  const [editing, setEditing] = useState(false);
  if (!movement) return <MissingLog query={movements} />;

  const kind = movement.kinds.includes(chosenKind) ? chosenKind : movement.kinds[0];
  const kinds = movement.kinds.map((value) => ({ value, title: t(`progress.kinds.${value}`) }));
  const log = movement.logs[kind];
  const unit = unitFor(kind, weightUnit);
  const best = bestOf(log);

  return (
    <>
      <LogPage
        title={movement.name}
        log={log}
        unit={best?.unit}
        emptyHint={t(`progress.kindHints.${kind}`)}
        onOpen={setEntry}
        onRefresh={movements.refetch}
      >
        {movement.own && (
          <Heading
            variant="caps"
            title={t('progress.movement.own')}
            link={{ title: t('progress.movement.edit'), onPress: () => setEditing(true) }}
          />
        )}
        {movement.description !== '' && <Text tone="inkSoft">{movement.description}</Text>}
        {kinds.length > 1 && (
          <Segments label={t('progress.entry.kind')} options={kinds} value={kind} onChange={setKind} />
        )}
        {best && <TrendCard key={kind} ranked log={log} unit={best.unit} />}
        <UnitOffer latest={log[log.length - 1]} />
        {best && kind === '1rm' && <Percentages max={best} />}
      </LogPage>
      {entry && (
        <EntrySheet
          movement={movement}
          kinds={kinds}
          entry={{ kind, unit, ...entry }}
          onSaved={(saved) => setKind(saved.kind)}
          onClose={() => setEntry(null)}
        />
      )}
      {editing && <MovementSheet movements={movements.data} movement={movement} onClose={() => setEditing(false)} />}
    </>
  );
};

export default MovementScreen;
