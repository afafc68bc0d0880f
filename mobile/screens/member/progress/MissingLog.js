import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Loaded } from '../../../components';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';

/** Stands in for a movement or measure that is still loading, and leaves one that was deleted. */
const MissingLog = ({ query }) => {
  const t = useWords();
  const navigation = useNavigation();
  const isDeleted = query.data !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );
  return (
    <Page title={t('progress.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
};

export default MissingLog;
