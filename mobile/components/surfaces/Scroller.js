import { createContext, useRef } from 'react';
import { ScrollView } from 'react-native';
import { themedStyles } from '../../src/theme';
import usePullToRefresh from './usePullToRefresh';

/** A ref to the scroller that holds the reader of this context. */
export const ScrollerContext = createContext(null);

const Scroller = ({ ref, onRefresh, ...rest }) => {
  const styles = useStyles();
  const ownRef = useRef(null);
  const scroller = ref ?? ownRef;
  return (
    <ScrollerContext value={scroller}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(onRefresh)}
        contentContainerStyle={styles.content}
        {...rest}
      />
    </ScrollerContext>
  );
};

const useStyles = themedStyles(({ space }) => ({ content: { flexGrow: 1, gap: space.cards, padding: space.page } }));

export default Scroller;
