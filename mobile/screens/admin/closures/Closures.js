import { sharesDays } from '@kettlehour/rules/time';
import { ActionButton, Empty, Loaded, Panel, PanelRow } from '../../../components';
import { useClosures, useReopen } from '../../../src/hooks/closures';
import { useBoxToday, useMe } from '../../../src/hooks/me';
import { usePeopleWithoutAccount } from '../../../src/hooks/people';
import { useConfirm } from '../../../src/hooks/questions';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatDays } from '../../../src/utils/dateText';

const ClosureRow = ({ closure, coming }) => {
  const t = useWords('closures.reopen');
  const formats = useFormats();
  const reopen = useReopen();
  const hasUntold = usePeopleWithoutAccount().length > 0;
  const days = formatDays(closure, formats);
  const overlaps = coming.some((other) => other.id !== closure.id && sharesDays(other, closure));
  const confirm = useConfirm(overlaps);

  const handleReopen = async () => {
    const message = [t('message'), hasUntold && t('untold'), overlaps && t('overlaps')].filter(Boolean).join(' ');
    if (await confirm({ title: t('title', { days }), message, yes: t('yes'), kind: 'main' })) reopen.run(closure);
  };

  return (
    <PanelRow title={days} detail={closure.reason}>
      <ActionButton
        small
        kind="soft"
        title={t('action')}
        label={t('label', { days })}
        busy={reopen.busy}
        onPress={handleReopen}
      />
    </PanelRow>
  );
};

const Closures = () => {
  const t = useWords();
  const today = useBoxToday();
  const query = useClosures(useMe().box.id);
  const coming = query.data?.filter(({ to }) => to >= today);
  return (
    <Loaded query={query} rows={2}>
      {() =>
        coming.length > 0 ? (
          <Panel>
            {coming.map((closure) => (
              <ClosureRow key={closure.id} closure={closure} coming={coming} />
            ))}
          </Panel>
        ) : (
          <Empty icon="door-open" title={t('closures.none')} hint={t('closures.noneHint')} />
        )
      }
    </Loaded>
  );
};

export default Closures;
