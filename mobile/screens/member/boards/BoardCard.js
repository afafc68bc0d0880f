import { isCheckInOpen } from '@kettlehour/rules/classTimes';
import { Avatar, Card, Column, Icon, Row, Text, useIsCrowded } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import { classAtTime } from '../../../src/utils/classText';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { formatRx, formatScore } from '../../../src/utils/scoreText';
import Figure from '../../common/results/Figure';
import LivePill from '../results/LivePill';
import RankMark from '../results/RankMark';

const Leader = ({ row, isMine }) => {
  const t = useWords();
  const isCrowded = useIsCrowded();
  const { weightUnit } = useMe().user;
  const tone = isMine ? 'highlight' : 'ink';
  return (
    <Row>
      <RankMark rank={row.rank} place={row.place} size={18} />
      {!isCrowded && <Avatar person={row.athlete} size={26} />}
      <Text variant="label" tone={tone} lines={1} grow>
        {isMine ? t('common.you') : row.athlete.name}
      </Text>
      {!row.rx && (
        <Text variant="meta" tone="inkFaint">
          {formatRx(row)}
        </Text>
      )}
      <Figure text={formatScore(row, weightUnit)} size={21} tone={tone} />
    </Row>
  );
};

/** A workout with its top three of the day, and my row. */
const BoardCard = ({ board: { workout, classes, resultCount, leaders, mine }, ...tap }) => {
  const t = useWords();
  const formats = useFormats();
  const styles = useStyles();
  const now = useNow();
  const { user, box } = useMe();
  const when =
    classes.length > 1
      ? t('boards.classes', { count: classes.length })
      : classAtTime(classes[0], box.timeZone, formats);
  const isLive = classes.some((session) => isCheckInOpen(session, now));
  const rows = [...leaders.filter(({ userId }) => userId !== user.id), ...(mine ? [mine] : [])];
  rows.sort((one, other) => one.rank - other.rank);
  return (
    <Card {...tap}>
      <Row gap={12}>
        <Column grow>
          <Text variant="section" lines={2}>
            {workout.title}
          </Text>
          <Text variant="detail" tone="inkSoft">
            {joinWithDots(when, t('boards.results', { count: resultCount }))}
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
