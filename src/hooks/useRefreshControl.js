import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { COLORS } from '../constants/theme';

/** Returns the `refreshControl` of a scroll view. It spins only after a pull, not on any refetch. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await Promise.allSettled([onRefresh()]);
    setIsRefreshing(false);
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={COLORS.primaryText}
        colors={[COLORS.primaryText]}
        progressBackgroundColor={COLORS.surfaceRaised}
      />
    )
  );
}
