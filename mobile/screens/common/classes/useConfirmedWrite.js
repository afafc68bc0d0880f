import { useBoxToday } from '../../../src/hooks/me';
import i18n from '../../../src/i18n';
import { confirm, toast } from '../../../src/stores/messages';
import ImpactDetails from './ImpactDetails';

const say = (key, values) => i18n.t(`admin.impact.${key}`, values);

const concernsNobody = ({ people, coaches, cancellations, results, intoPast, duplicates }) =>
  people + coaches + cancellations + results + intoPast.length + duplicates.length === 0;

const questionOf = (action, impact) => {
  const { classes, added, laterWeeks, people, coaches, cancellations, results, intoPast, lines } = impact;
  const sentences = [
    results > 0 && say('results', { count: results }),
    (people > 0 || cancellations + results === 0) && say('people', { count: people }),
    people + cancellations > 0 && say('cancellations', { count: cancellations }),
    coaches > 0 && say('coaches', { count: coaches }),
  ];
  return {
    title: added > 0 || laterWeeks ? say(`${action}These`) : say(action, { count: classes }),
    message: sentences.filter(Boolean).join(' '),
    yes: action === 'delete' ? i18n.t('common.delete') : say('changeYes'),
    no: say('no'),
    kind:
      cancellations + results + intoPast.length > 0 || lines.some((line) => line.action === 'delete')
        ? 'danger'
        : 'main',
  };
};

/**
 * Gives a function that shows what a `change` or a `delete` would do, and does it if the admin agrees. If it would do
 * something else by then, they are asked again. It resolves to whether it was done, and throws a failure.
 */
export const useConfirmedWrite = (action, { preview, write }) => {
  const today = useBoxToday();

  const attempt = async (input, isAgain) => {
    const impact = await preview.send(input);
    if (impact.lines.length === 0) {
      toast.info(say('nothing'));
      return false;
    }
    const isPlain = action === 'change' && input.scope === 'this' && !isAgain && concernsNobody(impact);
    const details = <ImpactDetails impact={impact} today={today} isAgain={isAgain} />;
    if (!isPlain && !(await confirm({ ...questionOf(action, impact), details }))) return false;
    try {
      await write.send({ ...input, impactToken: impact.token });
      return true;
    } catch (error) {
      if (error.code !== 'impact_changed') throw error;
      return attempt(input, true);
    }
  };
  return (input) => attempt(input, false);
};
