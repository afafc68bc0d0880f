import { FigureTiles, Heading, Panel, PanelRow, Text } from '../../../../components';
import { useFormats } from '../../../../src/i18n/formats';
import { useWords } from '../../../../src/i18n/words';
import { joinWithDots } from '../../../../src/utils/joinWithDots';
import SkippedRows from '../../../common/files/SkippedRows';

const NAMED_MOVEMENTS = 4;

/** What an import will add, where it will go, and what it leaves out. */
const ImportPreview = ({ preview: { added, alreadyThere, skipped, restTimers, from, to, movements } }) => {
  const t = useWords();
  const formats = useFormats();
  const figure = (count) => t('progress.import.figure', { count });
  const figures = Object.entries({ added, alreadyThere, skipped: skipped.length }).map(([name, count]) => ({
    value: figure(count),
    label: t(`progress.import.counts.${name}`),
  }));
  const matched = movements.reduce((sum, movement) => sum + movement.added, 0);
  const names = movements.slice(0, NAMED_MOVEMENTS).map(({ name }) => name);
  const more = movements.length - names.length;

  const renderPlace = (place, icon, count, detail) =>
    count > 0 && (
      <PanelRow icon={icon} title={t(`progress.import.places.${place}`)} detail={detail}>
        <Text variant="figure" size={24}>
          {figure(count)}
        </Text>
      </PanelRow>
    );

  return (
    <>
      <FigureTiles figures={figures} />
      {added > 0 && (
        <>
          <Heading variant="caps" title={[...new Set([from, to])].map(formats.date).join(' – ')} />
          <Panel>
            {renderPlace(
              'movements',
              'chart-line',
              matched,
              t('progress.import.names', { names: joinWithDots(...names), count: more }),
            )}
            {renderPlace('log', 'notebook-outline', added - matched, t('progress.import.logHint'))}
          </Panel>
        </>
      )}
      <Text variant="detail" tone="inkSoft">
        {t(added > 0 ? 'progress.import.terms' : 'progress.import.nothing')}
        {restTimers > 0 && ` ${t('progress.import.restTimers', { count: restTimers })}`}
      </Text>
      <SkippedRows rows={skipped} />
    </>
  );
};

export default ImportPreview;
