import { checkInOpensAt } from '@kettlehour/rules/classTimes';
import { isScored } from '@kettlehour/rules/scores';
import { StyleSheet } from 'react-native';
import { ActionButton, Icon, Row, Text, useIsCrowded } from '../../../components';
import { useNow } from '../../../src/hooks/clock';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { useDesk } from './DeskContext';

/** Where the coach's work stands, and the step that follows. */
const PostBar = () => {
  const { session, part, rows, scoring, open, choosePart } = useDesk();
  const t = useWords();
  const isCrowded = useIsCrowded();
  const formats = useFormats();
  const opensAt = checkInOpensAt(session);
  const isOpen = useNow() >= opensAt;
  const count = scoring.unpostedCount;
  const waitingCount = rows.flatMap(({ waiting }) => waiting).length;
  const postedCount = scoring.lines.filter(({ row }) => row.result).length;
  const leftOpen = count === 0 && scoring.unpostedElsewhere[0];
  const otherPart = leftOpen && (session.parts.find(({ id }) => id === leftOpen.workoutId) ?? session.workout);

  const progress = () => {
    if (waitingCount > 0) return ['cloud-upload-outline', 'waiting', t('coach.draft.waiting', { count: waitingCount })];
    if (!session.workout) return ['dumbbell', 'inkSoft', t('coach.workout.needed')];
    if (!isScored(part.workout)) return ['dumbbell', 'inkSoft', t('coach.workout.unscored')];
    if (otherPart) return ['pencil-outline', 'waiting', t('coach.draft.otherPart', { title: otherPart.title })];
    if (!isOpen)
      return [
        'clock-outline',
        'inkSoft',
        t('coach.scores.opensAt', { time: formats.timeIn(opensAt, session.timeZone) }),
      ];
    if (count > 0)
      return [
        'content-save-check-outline',
        'positive',
        t(scoring.draft.isSynced ? 'coach.draft.saved' : 'coach.draft.onPhone'),
      ];
    if (scoring.unlistedCount > 0)
      return ['account-clock-outline', 'waiting', t('coach.draft.unlisted', { count: scoring.unlistedCount })];
    if (postedCount > 0)
      return [
        'cloud-check-outline',
        'positive',
        t('coach.scores.progress', { postedCount, count: scoring.lines.length }),
      ];
    return [
      'pencil-outline',
      'inkSoft',
      t(scoring.lines.length > 0 ? 'coach.scores.none' : 'coach.scores.checkInFirst'),
    ];
  };
  const [icon, tone, words] = progress();
  const nextStep = () => {
    if (!session.workout) return { title: t('coach.workout.set'), onPress: () => open('workout') };
    if (otherPart) return { title: t('coach.draft.openPart'), kind: 'soft', onPress: () => choosePart(otherPart.id) };
    const post = { title: t('coach.scores.post', { count }), disabled: count === 0 || !isOpen, onPress: scoring.post };
    return isScored(part.workout) && post;
  };
  const action = nextStep();

  return (
    <Row>
      <Icon name={icon} tone={tone} />
      <Text variant="meta" tone="inkSoft" grow maxFontSizeMultiplier={1.3}>
        {words}
      </Text>
      {action && <ActionButton small={isCrowded} style={styles.button} {...action} />}
    </Row>
  );
};

const styles = StyleSheet.create({ button: { maxWidth: '60%', paddingHorizontal: 16 } });

export default PostBar;
