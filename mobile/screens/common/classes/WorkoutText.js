import { DIVISIONS } from '@kettlehour/rules/divisions';
import { formatPlannedSets } from '@kettlehour/rules/plannedSets';
import { THRESHOLD_BANDS } from '@kettlehour/rules/scores';
import { timerForWorkout } from '@kettlehour/rules/timer/modes';
import { settingsOfPlan } from '@kettlehour/rules/timer/plan';
import { formatDuration } from '@kettlehour/rules/typed';
import { StyleSheet } from 'react-native';
import { LinkedText, Row, StatusPill, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import { formatThreshold } from '../../../src/utils/scoreText';
import { planText, timerFormat } from '../../../src/utils/timerText';

/** A workout as it stands on the whiteboard. Any `children` end its title's row. */
const WorkoutText = ({ workout, children }) => {
  const t = useWords();
  const { title, format, capSec, sets, blocks, description, bands, divisionBands } = workout;
  const cap = capSec && formatDuration(capSec);
  const timer = timerForWorkout(workout);
  const isPlan = timer.mode === 'intervals';

  const renderBands = (thresholds, whose) => (
    <Text key={whose} variant="meta" tone="inkFaint">
      {joinWithDots(whose, ...THRESHOLD_BANDS.map((band) => formatThreshold(band, { ...workout, bands: thresholds })))}
    </Text>
  );

  return (
    <>
      <Row wrap={format !== 'untimed'} gap={6}>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        <Row wrap gap={6} style={styles.pills}>
          {isPlan && <StatusPill tone="brand" title={timerFormat(timer)} />}
          {!isPlan && format !== 'untimed' && <StatusPill tone="brand" title={t(`common.formats.${format}`)} />}
          {cap && <StatusPill title={format === 'amrap' ? cap : t('schedule.class.cap', { cap })} />}
          {children}
        </Row>
      </Row>
      {sets && <Text variant="cardTitle">{formatPlannedSets(sets)}</Text>}
      {Boolean(description) && <LinkedText>{description}</LinkedText>}
      {!description && blocks && !settingsOfPlan(blocks) && <Text>{planText(blocks)}</Text>}
      {bands && renderBands(bands)}
      {DIVISIONS.filter((division) => divisionBands?.[division]).map((division) =>
        renderBands(divisionBands[division], t(`common.divisions.${division}`)),
      )}
    </>
  );
};

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 }, pills: { maxWidth: '100%' } });

export default WorkoutText;
