import { IconButton, PanelRow } from '../../../components';
import { useConfirm } from '../../../src/hooks/questions';
import { queueScore, rowOfPart } from '../../../src/hooks/roster';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { reportQueued } from '../../../src/stores/reportQueued';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import ResultDetails from '../../common/results/ResultDetails';
import { formatResult } from '../coachText';

/** An athlete's result for one part, which can be deleted. */
const PostedResult = ({ part, row }) => {
  const t = useWords();
  const formats = useFormats();
  const { result, isResultSynced } = rowOfPart(part, row);
  const confirm = useConfirm(formatResult(result));
  const partName = part.workoutIds.length > 1 && part.workoutTitle;

  const handleDelete = async () => {
    if (await confirm({ title: t('results.entry.deleteTitle'), yes: t('common.delete') }))
      reportQueued([queueScore(part, row, null, formats)]);
  };

  return (
    <PanelRow
      icon="podium-gold"
      tone="positive"
      title={formatResult(result)}
      detail={
        <ResultDetails
          result={result}
          lead={joinWithDots(partName, t(isResultSynced ? 'coach.scores.isPosted' : 'common.sync.onPhone'))}
        />
      }
    >
      <IconButton
        icon="trash-can-outline"
        size={22}
        tone="danger"
        label={joinWithDots(t('results.entry.delete'), partName)}
        onPress={handleDelete}
      />
    </PanelRow>
  );
};

export default PostedResult;
