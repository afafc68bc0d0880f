import { scoreInput } from '@kettlehour/rules/inputs/results';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, confirm, HeroCard, IconButton, SubmitButton, Text, toast } from '../../../components';
import { useInputForm, useLeaveGuard } from '../../../src/hooks/forms';
import Page from '../Page';
import ScoreFields, { scoreValues } from './ScoreFields';

/** The Result entry page, for a class or a solo session. `score` fills the fields; `children` follow them. */
const ResultForm = ({ heading, detail, workout, score, onSave, onDelete, children }) => {
  const { t } = useTranslation();
  const form = useInputForm(scoreInput(workout), scoreValues(score), (saved) => {
    // The timer's offer to keep going ends here.
    toast.hide();
    return onSave(saved);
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
