import { Empty, Loaded, LongList, Text } from '../../../components';
import { useFlags } from '../../../src/hooks/moderation';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import FlagCard from './FlagCard';

// The key keeps a recycled card from inheriting another flag's question or busy button.
const renderFlag = ({ item }) => <FlagCard key={item.id} flag={item} />;

const FlagsScreen = () => {
  const t = useWords('moderation.flags');
  const query = useFlags();
  const flags = query.data ?? [];
  return (
    <Page fixed title={t('title')}>
      <LongList
        data={flags}
        pages={query}
        renderItem={renderFlag}
        onRefresh={query.refetch}
        header={
          flags.length > 0 ? (
            <Text variant="detail" tone="inkSoft">
              {t('hint')}
            </Text>
          ) : null
        }
        empty={
          <Loaded query={query}>
            {() => <Empty icon="check-all" tone="positive" title={t('empty')} hint={t('emptyHint')} />}
          </Loaded>
        }
      />
    </Page>
  );
};

export default FlagsScreen;
