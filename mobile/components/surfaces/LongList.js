import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useImperativeHandle, useLayoutEffect, useReducer, useRef } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../src/theme';
import Spinner from '../basics/Spinner';
import usePullToRefresh from './usePullToRefresh';

const Gap = () => <View style={useStyles().gap} />;

const ListContext = createContext(null);

// FlashList throws when a row's size arrives after it has rendered a shorter list.
const Cell = ({ index, onLayout, ...view }) => {
  const list = useContext(ListContext);
  const handleLayout = (event) => {
    if (list.current?.getLayout(index)) onLayout(event);
  };
  return <View onLayout={handleLayout} {...view} />;
};

/**
 * FlashList lays out new data as it renders, so a transition that React sets aside would leave it with rows that its
 * data lacks. New data therefore reaches it only after the commit, still before the paint.
 */
const useCommitted = (rows) => {
  const committed = useRef(rows);
  const [, redraw] = useReducer((count) => count + 1, 0);
  const isNew = rows.data !== committed.current.data;
  useLayoutEffect(() => {
    committed.current = rows;
    if (isNew) redraw();
  });
  return isNew ? committed.current : rows;
};

const idOf = (item) => item.id;

// As on a phone by default.
const DRAWN_AHEAD = 250;
const UNPINNED = { disabled: true };
// Left alone, it draws and measures its first rows two at a time.
const A_SCREENFUL_AT_ONCE = { initialDrawBatchSize: 16 };

/** A FlashList with the page's spacing. `pages` is the infinite query to go on with; `joined` rows have no gaps. */
const LongList = ({ ref, data, renderItem, header, empty, pages, joined, onRefresh, ...rest }) => {
  const styles = useStyles();
  const list = useRef(null);
  const rows = useCommitted({ data, renderItem, ListEmptyComponent: empty });
  useImperativeHandle(ref, () => list.current);
  return (
    <ListContext value={list}>
      <FlashList
        ref={list}
        keyExtractor={idOf}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={UNPINNED}
        drawDistance={DRAWN_AHEAD}
        overrideProps={A_SCREENFUL_AT_ONCE}
        contentContainerStyle={styles.content}
        refreshControl={usePullToRefresh(onRefresh)}
        CellRendererComponent={Cell}
        ItemSeparatorComponent={joined ? undefined : Gap}
        ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
        ListFooterComponent={pages?.isFetchingNextPage ? <Spinner style={styles.content} /> : null}
        onEndReached={() => pages?.hasNextPage && pages.fetchNextPage({ cancelRefetch: false })}
        {...rows}
        {...rest}
      />
    </ListContext>
  );
};

const useStyles = themedStyles(({ space }) => ({
  content: { padding: space.page },
  header: { gap: space.cards, paddingBottom: space.cards },
  gap: { height: space.cards },
}));

export default LongList;
