import { useState } from 'react';
import { Heading } from '../../../components';
import { useMeasures } from '../../../src/hooks/progress';
import { useWords } from '../../../src/i18n/words';
import { MEASURE_LOOKS, measureName } from '../../../src/utils/progressText';
import LogPage from './LogPage';
import MissingLog from './MissingLog';
import ReadingSheet from './ReadingSheet';
import RenameSheet from './RenameSheet';
import TrendCard from './TrendCard';
import UnitOffer from './UnitOffer';

const MeasureScreen = ({ navigation, route: { params } }) => {
  const t = useWords();
  const measures = useMeasures();
  const measure = measures.data?.find(({ key }) => key === params.measureKey);
  const [reading, setReading] = useState(null);
  const [renaming, setRenaming] = useState(false);
  if (!measure) return <MissingLog query={measures} />;

  const { kind, readings, unit } = measure;
  return (
    <>
      <LogPage
        title={measureName(measure)}
        log={readings}
        unit={unit}
        emptyHint={t('progress.body.noneHint')}
        onOpen={setReading}
        onRefresh={measures.refetch}
      >
        {kind === 'other' && (
          <Heading
            variant="caps"
            title={t('progress.body.own')}
            link={{ title: t('progress.body.rename'), onPress: () => setRenaming(true) }}
          />
        )}
        {readings.length > 0 && <TrendCard log={readings} unit={unit} tone={MEASURE_LOOKS[kind].tone} />}
        {kind === 'weight' && <UnitOffer latest={readings[readings.length - 1]} />}
      </LogPage>
      {reading && (
        <ReadingSheet
          measure={measure}
          reading={readings.find(({ id }) => id === reading.id) ?? reading}
          onClose={() => setReading(null)}
        />
      )}
      {renaming && (
        <RenameSheet
          measures={measures.data}
          measure={measure}
          onRenamed={(measureKey) => navigation.setParams({ measureKey })}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
};

export default MeasureScreen;
