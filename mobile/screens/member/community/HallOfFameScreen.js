import { formatMonth } from '@kettlehour/rules/formats';
import { StyleSheet } from 'react-native';
import { Empty, Loaded, LongList, PanelRow, PanelSlice, Text } from '../../../components';
import { useHallOfFame } from '../../../src/hooks/community';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import Page from '../../common/Page';
import useFittedName from '../../common/people/useFittedName';
import ChampionFace from './ChampionFace';
import ChampionHero from './ChampionHero';
import ShareChampion from './ShareChampion';

const HallOfFameScreen = () => {
  'use memo';
  const t = useWords();
  const fittedName = useFittedName();
  const query = useHallOfFame(useMe().box.id);
  const [latest, ...earlier] = query.data ?? [];

  const renderChampion = ({ item, index }) => (
    <PanelSlice first={index === 0} last={index === earlier.length - 1}>
      <PanelRow
        picture={<ChampionFace person={item.athlete} />}
        title={fittedName(item.athlete)}
        detail={formatMonth(item.month)}
      >
        <Text variant="figure">{item.points}</Text>
        <ShareChampion
          champion={item}
          label={t('community.hall.shareMonth', { month: formatMonth(item.month) })}
          tone="inkSoft"
          style={styles.share}
        />
      </PanelRow>
    </PanelSlice>
  );

  return (
    <Page fixed title={t('community.hall.title')}>
      <LongList
        joined
        data={earlier}
        pages={query}
        keyExtractor={({ month }) => month}
        renderItem={renderChampion}
        onRefresh={query.refetch}
        header={
          <Loaded query={query}>
            {() =>
              latest ? (
                <ChampionHero champion={latest} />
              ) : (
                <Empty icon="crown-outline" title={t('community.hall.empty')} hint={t('community.hall.emptyHint')} />
              )
            }
          </Loaded>
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({ share: { marginHorizontal: -6 } });

export default HallOfFameScreen;
