import { useState } from 'react';
import { Heading, PanelRow, StatusPill } from '../../../components';
import { useGrantablePlans } from '../../../src/hooks/plans';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';
import FirstRows from '../../common/files/FirstRows';
import PlanChoiceSheet from './PlanChoiceSheet';

/** Each plan name of the file, with what it stands for. */
const PlanNames = ({ flow }) => {
  const t = useWords();
  const plans = useGrantablePlans();
  const [asked, setAsked] = useState();
  const choices = flow.choices.plans ?? [];
  const choiceFor = ({ name }) => choices.find((choice) => choice.name === name);
  if (flow.preview.plans.length === 0) return null;

  const handleChoice = (choice) => {
    flow.choose({ plans: [...choices.filter(({ name }) => name !== asked.name), { name: asked.name, ...choice }] });
    setAsked(undefined);
  };

  const outcomeText = (entry) => {
    const outcome = entry.outcome === 'created' && !choiceFor(entry) ? 'createdUnlisted' : entry.outcome;
    return t(`memberImport.plans.${outcome}`, { name: entry.planName });
  };

  return (
    <>
      <Heading variant="caps" title={t('memberImport.plans.title')} />
      <FirstRows
        first={10}
        rows={flow.preview.plans}
        renderRow={(entry) => (
          <PanelRow
            key={entry.name}
            title={entry.name || t('memberImport.plans.unnamed')}
            detail={joinWithDots(t('memberImport.plans.rows', { count: entry.rows }), outcomeText(entry))}
            disabled={flow.busy === 'confirm'}
            onPress={() => setAsked(entry)}
          >
            {entry.outcome === 'unknown' && entry.skipped > 0 && (
              <StatusPill tone="waiting" title={t('common.choose')} />
            )}
          </PanelRow>
        )}
      />
      {asked && (
        <PlanChoiceSheet
          name={asked.name}
          drafted={choiceFor(asked)?.create}
          plans={plans}
          onChoose={handleChoice}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
};

export default PlanNames;
