import { useCallback } from 'react';
import { Loaded } from '../../../components';
import { useMovements } from '../../../src/hooks/progress';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import MovementList from './MovementList';

const ChooseMovementScreen = ({ navigation }) => {
  const t = useWords();
  const handleOpen = useCallback(
    (movementId) => navigation.replace('Movement', { movementId, adding: true }),
    [navigation],
  );
  return (
    <Page fixed title={t('progress.list.choose')} offlineNote={t('progress.offline')}>
      <Loaded padded query={useMovements()}>
        {(movements) => <MovementList choosing movements={movements} onOpen={handleOpen} />}
      </Loaded>
    </Page>
  );
};

export default ChooseMovementScreen;
