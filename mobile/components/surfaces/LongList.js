import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../src/theme';
import Spinner from '../basics/Spinner';
import usePullToRefresh from './usePullToRefresh';

const Gap = () => <View style={useStyles().gap} />;

// FlashList throws when a row's size arrives after the list has shrunk past that row.
const Cell = ({ index: _index, onLayout, ...view }) => {
  const report = useRef(null);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = null);
  }, [onLayout]);
  return <View onLayout={(event) => report.current?.(event)} {...view} />;
};

const idOf = (item) => item.id;

/** A FlashList with the page's spacing. `pages` is the infinite query to go on with; `joined` rows have no gaps. */
const LongList = ({ header, empty, pages, joined, onRefresh, ...rest }) => {
  const styles = useStyles();
  return (
    <FlashList
      keyExtractor={idOf}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={usePullToRefresh(onRefresh)}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={joined ? undefined : Gap}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={empty}
      ListFooterComponent={pages?.isFetchingNextPage ? <Spinner style={styles.content} /> : null}
      onEndReached={() => pages?.hasNextPage && pages.fetchNextPage({ cancelRefetch: false })}
      {...rest}
    />
  );
};

const useStyles = themedStyles(({ space }) => ({
  content: { padding: space.page },
  header: { gap: space.cards, paddingBottom: space.cards },
  gap: { height: space.cards },
}));

export default LongList;
