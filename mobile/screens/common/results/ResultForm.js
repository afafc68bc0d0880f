import { scoreInput } from '@kettlehour/rules/inputs/results';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, HeroCard, IconButton, SubmitButton, Text, toast } from '../../../components';
import { useEditForm, useLeaveGuard } from '../../../src/hooks/forms';
import { useConfirm } from '../../../src/hooks/questions';
import Page from '../Page';
import ScoreFields, { scoreValues } from './ScoreFields';

/**
 * The Result entry page, for a class or a solo session. An unsaved `prefill` or else the `saved` score fills the
 * fields, and `children` follow them.
 */
const ResultForm = ({ heading, detail, workout, saved, prefill, onSave, onDone, onDelete, children }) => {
  const { t } = useTranslation();
  const confirm = useConfirm(scoreValues(saved));
  const form = useEditForm(scoreInput(workout), scoreValues(prefill ?? saved), {
    isNew: Boolean(prefill) || !saved,
    save: (_changes, score) => {
      // The timer's offer to keep going ends here.
      toast.hide();
      onSave(score);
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
      </HeroCard>
      <Card>
        <ScoreFields form={form} workout={workout} />
      </Card>
      {children}
    </Page>
  );
};

const styles = StyleSheet.create({ hero: { gap: 2 } });

export default ResultForm;
