import { scoreOf } from '@kettlehour/rules/logbook/marks';
import { inPreferredUnit } from '@kettlehour/rules/progress/units';
import { amountOf } from '@kettlehour/rules/sets';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../../components';
import { useMyHistory } from '../../../src/hooks/logbook';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { formatAttempt } from '../../../src/utils/logbookText';
import { formatAmount, kindReached } from '../../../src/utils/progressText';

const Line = ({ icon, tone, title, detail }) => (
  <Row gap={6} style={styles.line}>
    <Icon name={icon} size={16} tone={tone} />
    <Row wrap gap={6} style={styles.words}>
      <Text variant="label" tone={tone} style={styles.shrinks}>
        {title}
      </Text>
      {detail && (
        <Text variant="meta" tone="inkSoft" style={styles.shrinks}>
          {detail}
        </Text>
      )}
    </Row>
  </Row>
);

const whenOf = ({ date, note }, formats) => joinWithDots(formats.date(date), note);

/** My weights for a workout's percentages, my last attempt outside the class `sessionId`, and my best. */
const WorkoutBest = ({ workout, sessionId }) => {
  const t = useWords();
  const formats = useFormats();
  const { weightUnit } = useMe().user;
  const history = useMyHistory(workout, sessionId);
  if (!history) return null;

  const { last, best, max, sets } = history;
  const weigh = (amount) => formatAmount(inPreferredUnit(amount, weightUnit));
  const attempt = (entry) => formatAttempt(scoreOf(entry), weightUnit);
  const shares = sets.filter(
    ({ percent }, index) => percent && index === sets.findIndex((set) => set.percent === percent),
  );
  const shareOf = (set) =>
    t('progress.retest.share', { percent: set.percent, load: weigh(amountOf(set)) }).replace(/ /g, '\u00a0');
  const isMaxBest = max?.id === best?.mark?.id && max?.kind === best?.mark?.kind;
  const bestTitle = () =>
    best.mark
      ? t('progress.retest.bestAt', { kind: t(`progress.kinds.${kindReached(best.mark)}`), score: weigh(best.mark) })
      : t('progress.retest.best', { score: attempt(best) });

  return (
    <>
      {max && (
        <Line
          icon="weight"
          tone="ink"
          title={joinWithDots(...shares.map(shareOf))}
          detail={
            !isMaxBest && t('progress.retest.of', { kind: t(`progress.kinds.${kindReached(max)}`), max: weigh(max) })
          }
        />
      )}
      {!max && shares.length > 0 && (
        <Text variant="meta" tone="inkSoft">
          {t('progress.retest.noMax')}
        </Text>
      )}
      {last && last.id !== best?.id && (
        <Line
          icon="history"
          tone="inkSoft"
          title={t('progress.retest.last', { score: attempt(last) })}
          detail={whenOf(last, formats)}
        />
      )}
      {best && <Line icon="medal-outline" tone="highlight" title={bestTitle()} detail={whenOf(best, formats)} />}
    </>
  );
};

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  words: { flex: 1, rowGap: 0, alignItems: 'baseline', justifyContent: 'space-between' },
  shrinks: { flexShrink: 1 },
});

export default WorkoutBest;
