import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../../src/theme';

/** A scroller's refreshControl, which spins until `onRefresh` settles. Offline, a read waits and never does. */
const usePullToRefresh = (onRefresh) => {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  useEffect(() => onlineManager.subscribe(() => setRefreshing(false)), []);
  const handleRefresh = async () => {
    setRefreshing(onlineManager.isOnline());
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
