import { ScrollView } from 'react-native';
import { themedStyles } from '../../src/theme';
import usePullToRefresh from './usePullToRefresh';

const Scroller = ({ onRefresh, ...rest }) => {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={styles.content}
      {...rest}
    />
  );
};

const useStyles = themedStyles(({ space }) => ({ content: { flexGrow: 1, gap: space.cards, padding: space.page } }));

export default Scroller;
