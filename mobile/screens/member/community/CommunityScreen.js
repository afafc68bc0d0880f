import { QuickSegments } from '../../../components';
import { useRankingsAhead } from '../../../src/hooks/community';
import { useParamState } from '../../../src/hooks/paramState';
import { useWords } from '../../../src/i18n/words';
import { themedStyles } from '../../../src/theme';
import Page from '../../common/Page';
import Boards from '../boards/Boards';
import Feed from './Feed';
import Month from './Month';

const TABS = { feed: Feed, boards: Boards, month: Month };

const CommunityScreen = ({ route }) => {
  'use memo';
  const t = useWords();
  const styles = useStyles();
  const [tab = 'feed', setTab] = useParamState(route.params, 'tab');
  useRankingsAhead();
  const Content = TABS[tab];
  return (
    <Page fixed>
      <QuickSegments
        label={t('community.views')}
        options={Object.keys(TABS).map((value) => ({ value, title: t(`community.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
        style={styles.tabs}
      />
      <Content listStyle={styles.list} />
    </Page>
  );
};

const useStyles = themedStyles(({ space }) => ({
  tabs: { margin: space.page, marginBottom: space.cards },
  list: { padding: space.page, paddingTop: 0 },
}));

export default CommunityScreen;
