import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { ActionButton, Heading } from '../../../../components';
import { useHistoryAhead } from '../../../../src/hooks/timerHistory';
import { useWords } from '../../../../src/i18n/words';

const SetupHeading = () => {
  const t = useWords();
  const navigation = useNavigation();
  const readHistory = useHistoryAhead();
  return (
    <Heading variant="title" title={t('timer.setup.title')}>
      <ActionButton
        small
        kind="soft"
        icon="history"
        title={t('timer.setup.history')}
        onPressIn={readHistory}
        onPress={() => navigation.navigate('TimerHistory')}
      />
    </Heading>
  );
};

export default memo(SetupHeading);
