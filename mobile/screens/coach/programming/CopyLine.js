import { PanelRow, Text } from '../../../components';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { joinWithDots } from '../../../src/utils/joinWithDots';

const markOf = ({ changed, replaced, same, kept }) => {
  if (replaced.length > 0) return { icon: 'swap-horizontal', tone: 'waiting' };
  if (changed > 0) return { icon: 'plus', tone: 'positive' };
  return { icon: same > 0 && kept === 0 ? 'check' : 'minus', tone: 'inkSoft' };
};

/** What a copy does to one day's classes of one type. */
const CopyLine = ({ line }) => {
  const formats = useFormats();
  const { date, type, titles, replaced, changed, same, kept } = line;
  const t = useWords();
  const outcomes = [
    changed > 0 && ['positive', t('programming.copy.changed', { count: changed })],
    replaced.length > 0 && ['waiting', t('programming.copy.replaces', { titles: replaced.join(', ') })],
    same > 0 && ['inkSoft', t('programming.copy.same', { count: same })],
    kept > 0 && ['inkSoft', t('programming.copy.kept', { count: kept })],
    changed + same + kept === 0 && ['inkSoft', t('programming.copy.noClass')],
  ];
  return (
    <PanelRow
      {...markOf(line)}
      title={joinWithDots(formats.shortDay(date), type)}
      detail={
        <>
          <Text variant="detail" tone="inkSoft">
            {titles.join(', ')}
          </Text>
          {outcomes.filter(Boolean).map(([tone, words]) => (
            <Text key={words} variant="label" tone={tone}>
              {words}
            </Text>
          ))}
        </>
      }
    />
  );
};

export default CopyLine;
