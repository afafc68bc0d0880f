import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Column, Empty, Loaded, LongList } from '../../../components';
import { useFeed } from '../../../src/hooks/community';
import { useMe } from '../../../src/hooks/me';
import { useWords } from '../../../src/i18n/words';
import { openScreen } from '../../../src/stores/place';
import CheckInCard from './CheckInCard';
import FeatCard from './FeatCard';

const READING_FROM_PX = 24;

const renderCard = ({ item }) => (item.kind === 'checkin' ? <CheckInCard card={item} /> : <FeatCard card={item} />);

const Feed = ({ listStyle }) => {
  'use memo';
  const t = useWords();
  const feed = useFeed(useMe().box.id);
  const list = useRef(null);
  const cards = feed.data ?? [];
  // The time of the newest card when the reader scrolled away from the top; null while they are there.
  const [leftTopAt, setLeftTopAt] = useState(null);
  const handleScroll = ({ nativeEvent: { contentOffset } }) =>
    setLeftTopAt((at) => (contentOffset.y > READING_FROM_PX ? (at ?? cards[0]?.at) : null));

  return (
    <Column grow>
      <LongList
        ref={list}
        data={cards}
        pages={feed}
        renderItem={renderCard}
        getItemType={({ kind }) => kind}
        maintainVisibleContentPosition={{ disabled: !leftTopAt }}
        onScroll={handleScroll}
        onRefresh={feed.refetch}
        contentContainerStyle={listStyle}
        empty={
          <Loaded query={feed}>
            {() => (
              <Empty
                icon="account-group-outline"
                title={t('community.feed.empty')}
                hint={t('community.feed.emptyHint')}
                action={{ title: t('community.feed.book'), onPress: () => openScreen('Schedule') }}
              />
            )}
          </Loaded>
        }
      />
      {leftTopAt && cards[0]?.at > leftTopAt && (
        <Column style={styles.fresh}>
          <Chip
            selected
            icon="arrow-up"
            title={t('community.feed.fresh')}
            onPress={() => list.current.scrollToOffset({ offset: 0, animated: true })}
          />
        </Column>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({ fresh: { position: 'absolute', top: 0, alignSelf: 'center' } });

export default Feed;
