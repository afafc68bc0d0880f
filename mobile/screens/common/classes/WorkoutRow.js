import { formatPlannedSets } from '@kettlehour/rules/plannedSets';
import { PanelRow, StatusPill, Text } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';

/** A workout in a list. Other props go to the PanelRow. */
const WorkoutRow = ({ workout: { title, description, format, sets }, ...row }) => {
  const t = useWords();
  const summary = joinWithDots(sets && formatPlannedSets(sets), ...description.split('\n'));
  const work = Boolean(summary) && (
    <Text variant="detail" tone="inkSoft" lines={1}>
      {summary}
    </Text>
  );
  const pill = <StatusPill tone="brand" title={t(`common.formats.${format}`)} />;
  return <PanelRow title={title} detail={work} pill={pill} {...row} />;
};

export default WorkoutRow;
