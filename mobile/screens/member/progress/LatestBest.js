import { inDateOrder } from '@kettlehour/rules/progress/logs';
import { changeIn } from '@kettlehour/rules/progress/units';
import { StyleSheet } from 'react-native';
import { ActionButton, Column, Empty, HeroCard, Row, StatusPill, Text } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatAmount, formatChange, kindReached } from '../../../src/utils/progressText';

/** The newest PR, or the newest baseline while there is none. */
const LatestBest = ({ movements, onLog, onImport }) => {
  const t = useWords();
  const formats = useFormats();
  const action = { title: t('progress.list.log'), icon: 'plus', onPress: onLog };
  const newestOf = (marksOf) =>
    inDateOrder(
      movements.flatMap((movement) => marksOf(movement).map((mark) => ({ ...mark, name: movement.name }))),
    ).pop();
  const latest = newestOf(({ prs }) => prs) ?? newestOf(({ best }) => (best && !best.scaled ? [best] : []));
  if (!latest) {
    return (
      <Empty
        icon="chart-line"
        title={t('progress.list.empty')}
        hint={t('progress.list.emptyHint')}
        action={action}
        link={{ title: t('progress.import.title'), onPress: onImport }}
      />
    );
  }

  const gain = latest.beaten && formatChange(changeIn(latest.beaten, latest, latest.unit), latest.unit, latest.kind);
  const kind = gain ? latest.kind : kindReached(latest);
  return (
    <HeroCard>
      <Row wrap style={styles.spread}>
        <Text variant="caps" tone="onHeroSoft">
          {t(gain ? 'progress.list.latestPr' : 'progress.list.toBeat', { date: formats.date(latest.date) })}
        </Text>
        {gain && <StatusPill tone="onHero" icon="trophy-outline" title={gain} />}
      </Row>
      <Column gap={6}>
        <Text variant="section" tone="onHero" lines={2}>
          {t('progress.entry.of', { name: latest.name, kind: t(`progress.kinds.${kind}`) })}
        </Text>
        <Row wrap style={styles.spread}>
          <Text variant="figure" size={40} tone="onHero">
            {formatAmount(latest)}
          </Text>
          <ActionButton small kind="onHero" {...action} />
        </Row>
      </Column>
    </HeroCard>
  );
};

const styles = StyleSheet.create({ spread: { justifyContent: 'space-between' } });

export default LatestBest;
