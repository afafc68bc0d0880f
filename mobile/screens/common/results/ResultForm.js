import { scoreFormInput } from '@kettlehour/rules/inputs/results';
import { formatPlannedSets } from '@kettlehour/rules/plannedSets';
import { typedValues } from '@kettlehour/rules/scoreEntry';
import { isScoredBySets } from '@kettlehour/rules/scores';
import { liftValues, likelyLoads } from '@kettlehour/rules/setEntry';
import { StyleSheet } from 'react-native';
import { Card, HeroCard, IconButton, SubmitButton, Text, toast } from '../../../components';
import { useEditForm, useLeaveGuard } from '../../../src/hooks/forms';
import { useMe } from '../../../src/hooks/me';
import { useConfirm } from '../../../src/hooks/questions';
import { useWords } from '../../../src/i18n/words';
import Page from '../Page';
import ScoreFields from './ScoreFields';

/**
 * The Result entry page, for a class or a solo session. An unsaved `prefill` or else the `saved` score fills the
 * fields, and `children` go beside them. A new lift starts from my `history` with the workout.
 */
const ResultForm = ({ heading, detail, workout, saved, prefill, history, onSave, onDone, onDelete, children }) => {
  const t = useWords();
  const { weightUnit: unit } = useMe().user;
  const isLift = isScoredBySets(workout);
  const planned = ((workout.sets && history?.sets) ?? workout.sets ?? [{ reps: 1 }]).map((set) => ({ unit, ...set }));
  const valuesOf = (score) => ({
    ...typedValues(score),
    sets: liftValues(score?.sets ?? saved?.sets, planned),
    note: score?.note ?? saved?.note ?? '',
  });
  const confirm = useConfirm(valuesOf(saved));
  const form = useEditForm(scoreFormInput(workout), valuesOf(prefill ?? saved), {
    isNew: Boolean(prefill) || !saved,
    save: (_changes, { note, ...score }) => {
      // The timer's offer to keep going ends here.
      toast.hide();
      // Offline, the result may have a note that this phone has not seen. Only one that was shown can be taken off.
      onSave(note || saved?.note ? { ...score, note } : score);
    },
    onDone,
  });
  const { saving: savingRef } = form;
  useLeaveGuard(form);

  const handleDelete = async () => {
    if (!(await confirm({ title: t('results.entry.deleteTitle'), yes: t('common.delete') }))) return;
    // What was typed goes with the result, so leaving needs no second question.
    savingRef.current = true;
    await onDelete();
    savingRef.current = false;
  };

  return (
    <Page
      title={t('results.entry.title')}
      offlineNote={t('results.entry.offline')}
      actions={
        onDelete && (
          <IconButton icon="trash-can-outline" tone="danger" label={t('results.entry.delete')} onPress={handleDelete} />
        )
      }
      footer={<SubmitButton form={form} title={t('results.entry.save')} />}
    >
      <HeroCard style={styles.hero}>
        <Text variant="caps" tone="onHeroSoft">
          {detail}
        </Text>
        <Text variant="title" tone="onHero">
          {heading}
        </Text>
        {workout.sets && <Text tone="onHeroSoft">{formatPlannedSets(workout.sets)}</Text>}
      </HeroCard>
      {/* Under a list of sets, they would be out of sight. */}
      {isLift && children}
      <Card>
        <ScoreFields
          form={form}
          workout={workout}
          likelyLoads={saved ? [] : likelyLoads(planned, history?.last?.sets ?? [])}
        />
      </Card>
      {!isLift && children}
    </Page>
  );
};

const styles = StyleSheet.create({ hero: { gap: 2 } });

export default ResultForm;
