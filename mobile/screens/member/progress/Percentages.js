import { loadAtPercent } from '@kettlehour/rules/progress/prs';
import { inPreferredUnit } from '@kettlehour/rules/progress/units';
import { useState } from 'react';
import { Column, FigureTiles, Heading } from '../../../components';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { formatAmount } from '../../../src/utils/progressText';

const USUAL = [[60, 70, 80, 90]];
const ALL = [
  [50, 55, 60, 65],
  [70, 75, 80, 85],
  [90, 95, 100, 105],
];

/** In the unit of `max`, like the headline above them, and also in the usual unit where that is the other one. */
const Percentages = ({ max }) => {
  const t = useWords();
  const usual = inPreferredUnit(max, useMe().user.weightUnit);
  const [whole, setWhole] = useState(false);
  const link = {
    title: t(whole ? 'progress.movement.fewer' : 'progress.movement.more'),
    onPress: () => setWhole(!whole),
  };
  const figureOf = (percent) => {
    const converted = usual.unit !== max.unit && formatAmount({ ...usual, value: loadAtPercent(usual, percent) });
    return { value: loadAtPercent(max, percent), label: converted ? `${percent}%\n${converted}` : `${percent}%` };
  };
  return (
    <>
      <Heading variant="caps" title={t('progress.movement.percentages', { unit: max.unit })} link={link} />
      <Column gap={8}>
        {(whole ? ALL : USUAL).map((percents) => (
          <FigureTiles key={percents[0]} figures={percents.map(figureOf)} />
        ))}
      </Column>
    </>
  );
};

export default Percentages;
