import { changeFrom } from '@kettlehour/rules/timer/attempts';
import { scoreOfSession } from '@kettlehour/rules/timer/history';
import { Column, Row, StatusPill, Text } from '../../../../components';
import { useFormats } from '../../../../src/i18n/formats';
import { useWords } from '../../../../src/i18n/words';
import { themedStyles } from '../../../../src/theme';
import { joinWithDots } from '../../../../src/utils/joinWithDots';
import { formatRx, formatScore } from '../../../../src/utils/scoreText';

const LOOKS = {
  better: { icon: 'trending-up', tone: 'positive' },
  level: { icon: 'equal', tone: 'inkSoft' },
  worse: { icon: 'trending-down', tone: 'inkSoft' },
};

const LastAttempt = ({ session, last }) => {
  const t = useWords();
  const formats = useFormats();
  const styles = useStyles();
  const [score, before] = [session, last].map(scoreOfSession);
  const change = score && changeFrom(before, score);
  const wordsOf = ({ outcome, gap }) =>
    gap
      ? t(`timer.last.${outcome}By`, { gap, context: score.capped ? undefined : score.scoreType })
      : t(`timer.last.${outcome}`);
  return (
    <Row style={styles.row}>
      <Column grow gap={1}>
        <Text variant="label">{t('timer.last.title', { score: formatScore(before) })}</Text>
        <Text variant="meta" tone="inkSoft">
          {joinWithDots(formats.date(last.date), formatRx(before))}
        </Text>
      </Column>
      {change && <StatusPill {...LOOKS[change.outcome]} title={wordsOf(change)} />}
    </Row>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  row: { paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.line },
}));

export default LastAttempt;
