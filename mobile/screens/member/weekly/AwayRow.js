import { Link, PanelRow, toast } from '../../../components';
import { useOnline } from '../../../src/hooks/server';
import { useRemoveAway } from '../../../src/hooks/weekly';
import { useFormats } from '../../../src/i18n/formats';
import { useWords } from '../../../src/i18n/words';
import { formatDays } from '../../../src/utils/dateText';

const AwayRow = ({ away }) => {
  const t = useWords('weekly.away');
  const formats = useFormats();
  const online = useOnline();
  const removal = useRemoveAway(() => toast.success(t('removed')));
  const range = formatDays(away, formats);
  return (
    <PanelRow icon="bag-suitcase-outline" tone="inkSoft" title={t('row')} detail={range}>
      <Link
        title={t('remove')}
        label={t('removeLabel', { range })}
        disabled={!online || removal.busy}
        onPress={() => removal.run(away.id)}
      />
    </PanelRow>
  );
};

export default AwayRow;
