import { POINTS } from '@kettlehour/rules/monthlyRanking';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Empty, Heading, Loaded, LongList, Meter, Text } from '../../../components';
import { hallOfFameRead, useMonth } from '../../../src/hooks/community';
import { useMe } from '../../../src/hooks/me';
import { usePagedReadAhead } from '../../../src/hooks/readAhead';
import { useWords } from '../../../src/i18n/words';
import RankRow from '../results/RankRow';
import ChampionHero from './ChampionHero';
import MonthOptIns from './MonthOptIns';
import MyMonth from './MyMonth';

const Month = ({ listStyle }) => {
  'use memo';
  const t = useWords();
  const navigation = useNavigation();
  const { user, box } = useMe();
  const readAhead = usePagedReadAhead();
  const query = useMonth(box.id);
  const { month, items = [], mine, champion } = query.data ?? {};

  const renderRow = ({ item }) => (
    <RankRow
      row={item}
      count={items.length}
      spoken={[t('community.month.points', { count: item.points })]}
      detail={
        <Meter
          share={item.points / items[0].points}
          tone={item.userId === user.id ? 'highlight' : 'brand'}
          style={styles.meter}
        />
      }
    >
      <Text variant="figure" style={styles.points}>
        {item.points}
      </Text>
    </RankRow>
  );

  return (
    <LongList
      joined
      data={items}
      keyExtractor={({ userId }) => userId}
      renderItem={renderRow}
      onRefresh={query.refetch}
      contentContainerStyle={listStyle}
      header={
        month && (
          <>
            {champion && <ChampionHero champion={champion} />}
            <MyMonth month={month} mine={mine} rankedCount={items.length} />
            <MonthOptIns />
            <Heading
              title={t('community.month.ranking')}
              link={{
                title: t('community.hall.title'),
                onPressIn: () => readAhead(...hallOfFameRead(box.id)),
                onPress: () => navigation.navigate('HallOfFame'),
              }}
            />
          </>
        )
      }
      empty={
        <Loaded query={query}>
          {() => (
            <Empty
              icon="crown-outline"
              title={t('community.month.empty')}
              hint={t('community.month.emptyHint', POINTS)}
            />
          )}
        </Loaded>
      }
    />
  );
};

const styles = StyleSheet.create({ meter: { marginTop: 3 }, points: { minWidth: 38, textAlign: 'right' } });

export default Month;
