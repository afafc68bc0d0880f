import { formatMonthName } from '@kettlehour/rules/formats';
import { POINTS } from '@kettlehour/rules/monthlyRanking';
import { daysBetween, monthRange } from '@kettlehour/rules/time';
import { Column, FigureTiles, Heading, Row, Text } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { formatRank } from '../../../src/utils/scoreText';

const PARTS = Object.keys(POINTS);

/** My month in numbers. Under each tile stands what it adds to the points. */
const MyMonth = ({ month, mine, rankedCount }) => {
  const t = useWords();
  const daysLeft = Math.max(0, daysBetween(useBoxToday(), monthRange(month).to));
  const notes = [
    ...PARTS.map((part) => t('community.month.sum', { each: POINTS[part], points: mine[part] * POINTS[part] })),
    mine.rank ? formatRank(mine.rank, rankedCount) : t('community.month.unranked'),
  ];
  return (
    <>
      <Heading title={t('community.month.yours', { month: formatMonthName(month) })}>
        <Text variant="meta" tone="inkFaint" maxFontSizeMultiplier={1.2}>
          {t('community.month.daysLeft', { count: daysLeft })}
        </Text>
      </Heading>
      <Column gap={6}>
        <FigureTiles
          figures={[...PARTS, 'points'].map((part) => ({
            value: mine[part],
            label: t(`community.month.tiles.${part}`),
          }))}
        />
        <Row>
          {notes.map((note) => (
            <Text key={note} variant="meta" tone="inkFaint" center grow maxFontSizeMultiplier={1.2}>
              {note}
            </Text>
          ))}
        </Row>
      </Column>
    </>
  );
};

export default MyMonth;
