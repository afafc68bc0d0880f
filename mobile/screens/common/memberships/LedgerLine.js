import { dateIn } from '@kettlehour/rules/time';
import { StyleSheet } from 'react-native';
import { Column, PanelRow, Text } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { datesText } from '../../../src/utils/membershipText';
import { PAUSE_ICON } from './membershipLook';

const LOOKS = {
  activated: { icon: 'ticket-outline', tone: 'brand' },
  granted: { icon: 'gift-outline', tone: 'brand' },
  imported: { icon: 'file-import-outline', tone: 'brand' },
  adjusted: { icon: 'pencil-outline', tone: 'highlight' },
  check_in: { icon: 'check', tone: 'positive' },
  check_in_undone: { icon: 'undo', tone: 'waiting' },
  paused: { icon: PAUSE_ICON, tone: 'highlight' },
  resumed: { icon: 'play-outline', tone: 'positive' },
};

const LedgerLine = ({ line: { at, reason, change, balance, dates, pause, note, by, session }, holderId, timeZone }) => {
  const t = useWords();
  const formats = useFormats();
  const dayOf = (instant) => formats.date(dateIn(instant, timeZone));
  const when = `${dayOf(at)}, ${formats.timeIn(at, timeZone)}`;
  const why = joinWithDots(
    session?.type,
    session && dayOf(session.start) !== dayOf(at) && dayOf(session.start),
    note,
    by && by.id !== holderId && t('memberships.ledger.by', { name: by.name }),
  );
  const days =
    pause && t(`memberships.ledger.${reason}`, { dates: datesText({ start: pause.from, end: pause.to }, formats) });
  const dateText = (date) => (date ? formats.date(date) : t('memberships.noExpiry'));
  const moves = ['start', 'end']
    .filter((edge) => dates && dates.from[edge] !== dates.to[edge])
    .map((edge) =>
      t('memberships.ledger.moved', {
        label: t(`memberships.detail.${edge}`),
        from: dateText(dates.from[edge]),
        to: dateText(dates.to[edge]),
      }),
    );

  return (
    <PanelRow
      accessible
      {...LOOKS[reason]}
      title={t(`memberships.ledger.reasons.${reason}`)}
      detail={[when, days, ...moves, why].filter(Boolean).join('\n')}
    >
      {change !== 0 && (
        <Column style={styles.figures}>
          <Text variant="figure" size={22} tone={change > 0 ? 'positive' : 'ink'}>
            {change < 0 ? `−${-change}` : `+${change}`}
          </Text>
          <Text variant="meta" tone="inkFaint">
            {t('memberships.left', { left: balance })}
          </Text>
        </Column>
      )}
    </PanelRow>
  );
};

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end' } });

export default LedgerLine;
