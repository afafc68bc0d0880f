import { useState } from 'react';
import { ActionButton, Link, Row, toast } from '../../../components';
import { usePeopleWithoutAccount } from '../../../src/hooks/people';
import { useConfirm } from '../../../src/hooks/questions';
import { useWords } from '../../../src/i18n/words';
import { totalOf } from './renewalText';

const SelectionBar = ({ due, tickedIds, onTick }) => {
  const t = useWords();
  const [isBusy, setIsBusy] = useState(false);
  const ticked = due.payable.filter(({ id }) => tickedIds.includes(id));
  const unticked = due.payable.filter((row) => due.rows.includes(row) && !ticked.includes(row));
  const count = ticked.length;
  const total = totalOf(ticked);
  const hasUntold = usePeopleWithoutAccount().some(({ id }) => ticked.some(({ member }) => member.id === id));
  const confirm = useConfirm(count, total);

  // It stops at a failure, and whoever is left stays ticked.
  const renewEach = async () => {
    for (const [done, row] of ticked.entries()) {
      try {
        await due.renew(row);
      } catch (error) {
        return toast.failure(
          t('renewals.several.stopped', { count: done, total: count, name: row.member.name, reason: error.message }),
        );
      }
    }
    onTick(null);
    return toast.success(t('renewals.several.done', { count }));
  };

  const handleMark = async () => {
    const title = t('renewals.several.title', { count });
    if (
      !(await confirm({
        title,
        message: t('renewals.several.message', { total, context: hasUntold ? 'untold' : undefined }),
        yes: t('renewals.paid'),
        kind: 'main',
      }))
    )
      return;
    setIsBusy(true);
    await renewEach();
    setIsBusy(false);
  };

  return (
    <Row gap={16}>
      <Link
        title={t(unticked.length > 0 ? 'renewals.several.all' : 'renewals.several.none')}
        disabled={isBusy}
        onPress={() => onTick(unticked.length > 0 ? [...ticked, ...unticked].map(({ id }) => id) : [])}
      />
      <ActionButton
        grow
        title={t('renewals.several.mark', { count })}
        disabled={count === 0}
        busy={isBusy}
        onPress={handleMark}
      />
    </Row>
  );
};

export default SelectionBar;
