import { addDays } from '@kettlehour/rules/time';
import { Callout, Empty } from '../../../components';
import { useClosureOn } from '../../../src/hooks/closures';
import { useMe } from '../../../src/hooks/me';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatDays } from '../../../src/utils/dateText';

/** Wraps a day's list. If the day is closed, its reason stands above the classes that stay, or in place of none. */
const ClosedDay = ({ date, isEmpty, onGoTo, action, children }) => {
  const t = useWords();
  const formats = useFormats();
  const closureOn = useClosureOn(useMe().box.id);
  const closure = closureOn(date);
  if (!closure) return children;

  const title = t('closures.closedOn', { days: formatDays(closure, formats) });
  if (!isEmpty) {
    return (
      <>
        <Callout icon="door-closed" title={title} detail={closure.reason} />
        {children}
      </>
    );
  }
  let opensOn = date;
  while (closureOn(opensOn)) opensOn = addDays(closureOn(opensOn).to, 1);
  const wayOn = { title: t('schedule.empty.next', { day: formats.shortDay(opensOn) }), onPress: () => onGoTo(opensOn) };
  return <Empty icon="door-closed" tone="waiting" title={title} hint={closure.reason} action={action ?? wayOn} />;
};

export default ClosedDay;
