import { hasEnded, isCheckInOpen } from '@kettlehour/rules/classTimes';
import { timeIn } from '@kettlehour/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Column, Icon, Row, Text } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useMe } from '../../../src/hooks/me';
import { themedStyles } from '../../../src/theme';
import { formatRx, formatScore } from '../../../src/utils/scoreText';
import Figure from '../results/Figure';
import LivePill from '../results/LivePill';
import RankMark from '../results/RankMark';

const Leader = ({ row, isMine }) => {
  const { t } = useTranslation();
  const tone = isMine ? 'highlight' : 'ink';
  return (
    <Row>
      <RankMark rank={row.rank} place={row.place} size={18} />
      <Avatar person={row.athlete} size={26} />
      <Text variant="label" tone={tone} lines={1} grow>
        {isMine ? t('common.you') : row.athlete.name}
      </Text>
      {!row.rx && (
        <Text variant="meta" tone="inkFaint">
          {formatRx(row)}
        </Text>
      )}
      <Figure text={formatScore(row)} size={21} tone={tone} />
    </Row>
  );
};

/** A class with its top three, and my row. */
const BoardCard = ({ board }) => {
  const { id, type, start, workout, resultCount, leaders, mine } = board;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const { user, box } = useMe();
  const isLive = isCheckInOpen(board, now);
  const isAhead = !isLive && !hasEnded(board, now);
  const rows = [...leaders.filter(({ userId }) => userId !== user.id), ...(mine ? [mine] : [])];
  rows.sort((one, other) => one.rank - other.rank);
  return (
    <Card onPress={() => navigation.navigate('Leaderboard', { sessionId: id })}>
      <Row gap={12}>
        <Text variant="figure">{timeIn(start, box.timeZone)}</Text>
        <Column grow>
          <Text variant="cardTitle" lines={2}>{`${type} · ${workout.title}`}</Text>
          <Text variant="detail" tone="inkSoft">
            {isAhead ? t('community.boards.upcoming') : t('community.boards.results', { count: resultCount })}
          </Text>
        </Column>
        {isLive && <LivePill />}
        <Icon name="chevron-right" />
      </Row>
      {rows.length > 0 && (
        <Column gap={8} style={styles.leaders}>
          {rows.map((row) => (
            <Leader key={row.userId} row={row} isMine={row === mine} />
          ))}
        </Column>
      )}
    </Card>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  leaders: { paddingTop: 10, borderTopWidth: 1, borderColor: colors.line },
}));

export default BoardCard;
