import { formatMonthName } from '@kettlehour/rules/formats';
import { StyleSheet } from 'react-native';
import { HeroCard, Row, StatusPill, Text } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';

const TRENDS = {
  1: { icon: 'trending-up', words: 'up' },
  0: { icon: 'trending-neutral', words: 'level' },
  '-1': { icon: 'trending-down', words: 'down' },
};

const ActiveMembers = ({ current: { to, active, paused, joined, lapsed }, previous, isOver }) => {
  const t = useWords();
  const formats = useFormats();
  const change = joined - lapsed;
  const { icon, words } = TRENDS[Math.sign(change)];
  return (
    <HeroCard accessible role="group" style={styles.card}>
      <Text variant="caps" tone="onHeroSoft">
        {t(isOver ? 'reports.month.activeOn' : 'reports.month.active', { day: formats.dayMonth(to) })}
      </Text>
      <Row wrap>
        <Text variant="figure" tone="onHero" size={52} style={styles.count}>
          {active}
        </Text>
        <StatusPill tone="onHero" icon={icon} title={t(`reports.month.${words}`, { count: Math.abs(change) })} />
        {paused > 0 && <StatusPill tone="onHero" icon="pause" title={t('reports.month.paused', { count: paused })} />}
      </Row>
      <Text variant="detail" tone="onHeroSoft">
        {t('reports.month.before', { count: active - change, month: formatMonthName(previous.from) })}
      </Text>
    </HeroCard>
  );
};

const styles = StyleSheet.create({ card: { gap: 0 }, count: { marginRight: 'auto' } });

export default ActiveMembers;
