import { useState } from 'react';
import { ActionButton, Callout, Empty, Heading, Loaded, Panel } from '../../../components';
import { useCopyProgramming } from '../../../src/hooks/programming';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import DayStrip from '../../common/classes/DayStrip';
import { countInView } from '../../common/countInView';
import Page from '../../common/Page';
import CopyLine from './CopyLine';
import WeekBar from './WeekBar';

const SPANS = {
  1: { context: 'day', Chooser: DayStrip, format: 'shortDay' },
  7: { context: 'week', Chooser: WeekBar, format: 'week' },
};

const HEIGHTS = { rest: 287, line: 79, replacing: 98 };

const heightOf = ({ replaced }) => (replaced.length > 0 ? HEIGHTS.replacing : HEIGHTS.line);

/** Copies the day or the week (`days`) that starts at `from`, after showing what that would do. */
const CopyScreen = ({ navigation, route: { params } }) => {
  const { from, days } = params;
  const { context, Chooser, format } = SPANS[days];
  const t = useWords();
  const formats = useFormats();
  const [to, setTo] = useState(params.to);
  const { preview, run, busy } = useCopyProgramming({ from, to, days });
  const count = preview.data?.classes ?? 0;

  const handleCopy = async () => {
    if ((await run()) && navigation.isFocused()) navigation.popTo('Programming', { date: to });
  };

  const renderImpact = ({ lines, deleted }) => (
    <>
      {deleted.length > 0 && (
        <Callout icon="trash-can-outline" title={t('programming.copy.deleted')} detail={deleted.join(', ')} />
      )}
      {lines.length === 0 && <Empty icon="content-copy" title={t('programming.copy.nothing')} />}
      <Panel screenful={countInView(lines.map(heightOf), HEIGHTS.rest)}>
        {lines.map((line) => (
          <CopyLine key={line.date + line.type} line={line} />
        ))}
      </Panel>
    </>
  );

  return (
    <Page
      title={t('programming.copy.title', { days: formats[format](from) })}
      footer={
        <ActionButton
          title={t('programming.copy.confirm', { count })}
          disabled={count === 0}
          busy={busy}
          onPress={handleCopy}
        />
      }
    >
      <Heading variant="caps" title={t('programming.copy.to')} />
      <Chooser date={to} onChange={setTo} />
      {to === from ? (
        <Empty icon="content-copy" title={t('programming.copy.choose', { context })} />
      ) : (
        <Loaded query={preview}>{renderImpact}</Loaded>
      )}
    </Page>
  );
};

export default CopyScreen;
