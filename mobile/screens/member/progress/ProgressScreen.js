import { useDeferredValue, useState } from 'react';
import { Column, Loaded, QuickSegments } from '../../../components';
import { useMeasures, useMovements } from '../../../src/hooks/progress';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import Page from '../../common/Page';
import BodyMeasures from './BodyMeasures';
import LatestBest from './LatestBest';
import LogList from './LogList';
import MovementList from './MovementList';

const ProgressScreen = ({ navigation }) => {
  'use memo';
  const t = useWords();
  const styles = useStyles();
  const [tab, setTab] = useState('movements');
  // Entries are saved on other screens, which answer first.
  const movements = useDeferredValue(useMovements());
  const measures = useMeasures();
  const options = ['movements', 'log', 'body'].map((value) => ({ value, title: t(`progress.tabs.${value}`) }));
  const handleOpen = (movementId) => navigation.navigate('Movement', { movementId });
  const handleLog = () => navigation.navigate('ChooseMovement');
  const handleImport = () => navigation.navigate('LogbookImport');

  const renderMovements = (all) => (
    <MovementList
      movements={all}
      intro={<LatestBest movements={all} onLog={handleLog} onImport={handleImport} />}
      onOpen={handleOpen}
      onRefresh={movements.refetch}
    />
  );
  const renderBody = (all) => <BodyMeasures measures={all} onRefresh={measures.refetch} />;

  return (
    <Page fixed offlineNote={t('progress.offline')}>
      <Column style={styles.tabs}>
        <QuickSegments label={t('progress.title')} options={options} value={tab} onChange={setTab} />
      </Column>
      {tab === 'log' ? (
        <LogList onOpen={handleOpen} onLog={handleLog} onImport={handleImport} />
      ) : (
        <Loaded padded query={tab === 'body' ? measures : movements}>
          {tab === 'body' ? renderBody : renderMovements}
        </Loaded>
      )}
    </Page>
  );
};

// The list beneath brings its own padding, which the tabs cover.
const useStyles = themedStyles(({ colors, space }) => ({
  tabs: {
    zIndex: 1,
    padding: space.page,
    paddingBottom: space.cards,
    marginBottom: -space.page,
    backgroundColor: colors.canvas,
  },
}));

export default ProgressScreen;
