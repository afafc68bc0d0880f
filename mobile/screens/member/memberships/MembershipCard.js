import { isCounted } from '@kettlehour/rules/memberships';
import { openPauses } from '@kettlehour/rules/pauses';
import { daysBetween } from '@kettlehour/rules/time';
import { StyleSheet } from 'react-native';
import { ActionButton, Card, Column, HeroCard, Meter, Row, Text } from '../../../components';
import { useBoxToday } from '../../../src/hooks/me';
import { ledgerRead } from '../../../src/hooks/memberships';
import { useReadAhead } from '../../../src/hooks/readAhead';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { pauseText, periodText, typesText, weekText } from '../../../src/utils/membershipText';
import PhasePill from '../../common/memberships/PhasePill';
import Punches from './Punches';
import ReEnrollButton from './ReEnrollButton';

const HERO = {
  Frame: HeroCard,
  ink: 'onHero',
  soft: 'onHeroSoft',
  mark: 'onHero',
  pill: 'onHero',
  main: 'onHero',
  second: 'glass',
  size: 52,
};
const PLAIN = { Frame: Card, ink: 'ink', soft: 'inkSoft', mark: 'highlight', main: 'soft', second: 'plain', size: 40 };

/** The `figure` that matters most, its `words`, and the `share` of a meter where classes are not counted. */
const headlineOf = (membership, t) => {
  const { start, end, classesLeft, daysLeft, thisWeek: used, classesPerWeek: limit } = membership;
  if (isCounted(membership))
    return { figure: classesLeft, words: t('memberships.card.classesLeft', { count: classesLeft }) };
  if (limit) {
    return {
      figure: t('memberships.week.count', { used, limit }),
      words: t('memberships.card.thisWeek'),
      share: used / limit,
    };
  }
  return {
    figure: daysLeft,
    words: t(`memberships.card.${daysLeft > 0 ? 'daysLeft' : 'lastDay'}`, { count: daysLeft }),
    share: (daysLeft + 1) / (daysBetween(start, end) + 1),
  };
};

/** A membership that can be used today. `renewal` is open, requested, or absent where it cannot be renewed. */
const MembershipCard = ({ membership, hero, renewal, onOpen }) => {
  const t = useWords();
  const formats = useFormats();
  const today = useBoxToday();
  const readAhead = useReadAhead();
  const { Frame, ...look } = hero ? HERO : PLAIN;
  const { name, reserved } = membership;
  const counted = isCounted(membership);
  const { figure, words, share } = headlineOf(membership, t);
  const [pause] = openPauses(membership, today);
  const limits = joinWithDots(
    counted && weekText(membership),
    typesText(membership),
    pause && pauseText(pause, today, formats),
  );
  const action = t(counted ? 'memberships.card.usage' : 'memberships.card.details');

  return (
    <Frame role="group" aria-label={name} style={styles.card}>
      <Row>
        <Text variant="section" tone={look.ink} grow>
          {name}
        </Text>
        <PhasePill membership={membership} tone={look.pill} />
      </Row>
      <Row gap={10}>
        {figure !== 0 && (
          <Text variant="figure" size={look.size} tone={look.mark}>
            {figure}
          </Text>
        )}
        <Column grow>
          <Text variant="cardTitle" tone={look.ink}>
            {words}
          </Text>
          <Text variant="detail" tone={look.soft}>
            {joinWithDots(
              counted && reserved > 0 && t('memberships.reserved', { count: reserved }),
              periodText(membership, today, formats),
            )}
          </Text>
        </Column>
      </Row>
      {counted ? <Punches membership={membership} tone={look.mark} /> : <Meter share={share} tone={look.mark} />}
      {limits !== '' && (
        <Text variant="detail" tone={look.soft}>
          {limits}
        </Text>
      )}
      <Row style={styles.actions}>
        {renewal === 'open' && <ReEnrollButton membership={membership} kind={look.main} grow />}
        {renewal === 'requested' && (
          <ActionButton small grow disabled kind={look.main} icon="check" title={t('memberships.requested')} />
        )}
        <ActionButton
          small
          grow
          kind={look.second}
          title={action}
          label={t('memberships.card.open', { action, name })}
          onPressIn={() => readAhead(...ledgerRead(membership.id))}
          onPress={onOpen}
        />
      </Row>
    </Frame>
  );
};

const styles = StyleSheet.create({ card: { gap: 6 }, actions: { marginTop: 8 } });

export default MembershipCard;
