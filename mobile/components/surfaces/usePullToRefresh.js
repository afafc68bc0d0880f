import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../src/theme';

/** A scroller's refreshControl, which spins until `onRefresh` settles. */
const usePullToRefresh = (onRefresh) => {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  const handleRefresh = async () => {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  };
  return (
    onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={handleRefresh}
        tintColor={colors.brand}
        colors={[colors.hero]}
      />
    )
  );
};

export default usePullToRefresh;
