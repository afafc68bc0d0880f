import { REP_KINDS } from '@kettlehour/rules/progress/kinds';
import { bestOf } from '@kettlehour/rules/progress/prs';
import { valueIn } from '@kettlehour/rules/progress/units';
import { FigureTiles, Heading } from '../../../components';
import { useWords } from '../../../src/i18n/words';

/** A lift's best at each rep count. The chosen `kind` has the graph. */
const RepBests = ({ logs, unit, kind, onChange }) => {
  const t = useWords();
  const figures = REP_KINDS.map((repKind) => {
    const best = bestOf(logs[repKind]?.filter(({ scaled }) => !scaled) ?? []);
    return {
      label: t(`progress.kinds.${repKind}`),
      value: best && valueIn(best, unit),
      chosen: repKind === kind,
      onPress: () => onChange(repKind),
    };
  });
  return (
    <>
      <Heading variant="caps" title={t('progress.movement.repBests', { unit })} />
      <FigureTiles figures={figures} />
    </>
  );
};

export default RepBests;
