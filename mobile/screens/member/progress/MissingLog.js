import { useTranslation } from 'react-i18next';
import { Empty, Loaded } from '../../../components';
import Page from '../../common/Page';

/** Stands in for a movement or measure that is still loading, or was deleted while it was open. */
const MissingLog = ({ query }) => {
  const { t } = useTranslation();
  return (
    <Page title={t('progress.title')}>
      <Loaded query={query}>
        {() => <Empty icon="delete-outline" tone="inkSoft" title={t('progress.gone')} hint={t('progress.goneHint')} />}
      </Loaded>
    </Page>
  );
};

export default MissingLog;
