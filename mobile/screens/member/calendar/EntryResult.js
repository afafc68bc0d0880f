import { resultRefusal } from '@kettlehour/rules/afterClass';
import { hasStarted } from '@kettlehour/rules/classTimes';
import { useNavigation } from '@react-navigation/native';
import { ActionButton, Icon, StatusPill, Tap, Text } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import { formatRx, formatScore } from '../../../src/utils/scoreText';

/** My score, which leads to the board; or, once the class is under way, the way to log one. */
const EntryResult = ({ entry }) => {
  const t = useWords();
  const styles = useStyles();
  const now = useNow();
  const navigation = useNavigation();
  const { result, myBooking } = entry;
  if (result) {
    return (
      <Tap onPress={() => navigation.navigate('Leaderboard', { sessionId: entry.id })} style={styles.result}>
        <Icon name="trophy-outline" size={18} />
        <Text variant="label" tone="inkSoft" grow>
          {t('calendar.result')}
        </Text>
        <Text variant="figure" size={22}>
          {formatScore(result)}
        </Text>
        <StatusPill tone={result.rx ? 'brand' : 'inkSoft'} title={formatRx(result)} />
        <Icon name="chevron-right" />
      </Tap>
    );
  }
  if (entry.scoreType === 'none') return null;
  if (!hasStarted(entry, now) || resultRefusal({ session: entry, status: myBooking.status, now })) return null;
  return (
    <ActionButton
      small
      kind="soft"
      icon="pencil-outline"
      title={t('calendar.logResult')}
      onPress={() => navigation.navigate('ResultEntry', { sessionId: entry.id })}
    />
  );
};

const useStyles = themedStyles(({ colors }) => ({
  result: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 46,
    marginBottom: -12,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
}));

export default EntryResult;
