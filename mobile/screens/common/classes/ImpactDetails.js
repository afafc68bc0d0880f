import { slotDate, slotTime } from '@kettlehour/rules/series/slots';
import { Callout } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { describeLine } from '../../../src/utils/seriesText';
import ImpactLine from './ImpactLine';
import ImpactList from './ImpactList';

const MARKS = {
  delete: { icon: 'calendar-remove-outline', tone: 'danger' },
  move: { icon: 'calendar-clock-outline', tone: 'highlight' },
  change: { icon: 'pencil-outline', tone: 'highlight' },
  add: { icon: 'plus', tone: 'positive' },
};

const WARNINGS = ['intoPast', 'duplicates'];

const ImpactDetails = ({ impact, today, isAgain }) => {
  const t = useWords();
  const formats = useFormats();

  const renderWarning = (name) => {
    const [first] = impact[name];
    const when = {
      day: formats.shortDay(slotDate(first)),
      time: formats.time(slotTime(first)),
      count: impact[name].length,
    };
    return (
      <Callout
        key={name}
        icon="alert-circle"
        title={t(`admin.impact.${name}.title`)}
        detail={t(`admin.impact.${name}.detail`, when)}
      />
    );
  };

  return (
    <ImpactList isAgain={isAgain} untold={impact.untold}>
      {WARNINGS.filter((name) => impact[name].length > 0).map(renderWarning)}
      {impact.lines.map((line, index) => (
        <ImpactLine key={index} {...MARKS[line.action]} {...describeLine(line, impact.fields, today, formats)} />
      ))}
    </ImpactList>
  );
};

export default ImpactDetails;
