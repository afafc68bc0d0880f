import { percentOf } from '@kettlehour/rules/progress/prs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, FigureTiles, Heading } from '../../../components';

const USUAL = [[60, 70, 80, 90]];
const ALL = [
  [50, 55, 60, 65],
  [70, 75, 80, 85],
  [90, 95, 100, 105],
];

const Percentages = ({ max }) => {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const link = {
    title: t(whole ? 'progress.movement.fewer' : 'progress.movement.more'),
    onPress: () => setWhole(!whole),
  };
  const figureOf = (percent) => ({ value: percentOf(max, percent), label: `${percent}%` });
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
