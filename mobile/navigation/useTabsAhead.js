import { useEffect } from 'react';
import { whenIdle } from '../src/utils/whenIdle';

/** Draws the other tabs one by one while the app is idle, so that each opens whole. */
const useTabsAhead = (navigation) =>
  useEffect(() => {
    let isMounted = true;
    const drawAhead = async () => {
      for (const { name } of navigation.getState().routes.slice(1)) {
        await whenIdle();
        if (isMounted) navigation.preload(name);
      }
    };
    drawAhead();
    return () => void (isMounted = false);
  }, [navigation]);

export default useTabsAhead;
