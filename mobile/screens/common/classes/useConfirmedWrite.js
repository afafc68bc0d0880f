import { useBoxToday } from '../../../src/hooks/me';
import i18n from '../../../src/i18n';
import { confirm, toast } from '../../../src/stores/messages';
import { writeIfAgreed } from '../../../src/utils/writeIfAgreed';
import ImpactDetails from './ImpactDetails';

const say = (key, values) => i18n.t(`admin.impact.${key}`, values);

const concernsNobody = ({ people, untold, coaches, cancellations, results, podium, intoPast, duplicates }) =>
  !podium && !untold && people + coaches + cancellations + results + intoPast.length + duplicates.length === 0;

const questionOf = (action, impact) => {
  const { classes, added, laterWeeks, people, coaches, cancellations, results, podium, intoPast, lines } = impact;
  const hasMembers = people + cancellations > 0 || Boolean(impact.untold);
  const sentences = [
    results > 0 && say('results', { count: results }),
    podium && say('podium'),
    (people > 0 || (!hasMembers && results === 0 && !podium)) && say('people', { count: people }),
    hasMembers && say('cancellations', { count: cancellations }),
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

/** Gives a function that shows what a `change` or a `delete` would do, and does it if the admin agrees. */
export const useConfirmedWrite = (action, writes) => {
  const today = useBoxToday();

  return (input) =>
    writeIfAgreed(writes, input, (impact, isAgain) => {
      if (impact.lines.length === 0) {
        toast.info(say('nothing'));
        return false;
      }
      const isPlain = action === 'change' && input.scope === 'this' && !isAgain && concernsNobody(impact);
      const details = <ImpactDetails impact={impact} today={today} isAgain={isAgain} />;
      return isPlain || confirm({ ...questionOf(action, impact), details });
    });
};
