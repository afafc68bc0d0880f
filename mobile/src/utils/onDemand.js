import { useLayoutEffect, useState } from 'react';
import { create } from 'zustand';
import { whenIdle } from './whenIdle';

const unloaded = new Set();

/** Gives a function that runs `importCode`. `loadAllWhileIdle` calls it ahead of need. */
export const loadLater = (importCode) => {
  const load = async () => {
    const code = await importCode();
    unloaded.delete(load);
    return code;
  };
  unloaded.add(load);
  return load;
};

/**
 * The component of `() => import(…)`, whose code stays out of the launch. Unlike `lazy`, it never suspends, so once
 * `loadAllWhileIdle` has run it draws in its first render.
 */
export const onDemand = (importCode) => {
  const useCode = create(() => ({}));
  const load = loadLater(async () => useCode.setState({ Component: (await importCode()).default }));

  return function OnDemand(props) {
    const Component = useCode((code) => code.Component);
    const [error, setError] = useState(null);
    useLayoutEffect(() => void (Component || load().catch(setError)), [Component]);
    if (error) throw error;
    return Component && <Component {...props} />;
  };
};

/** One piece at a time, in the order of declaring. One that fails is tried again when it is opened. */
export const loadAllWhileIdle = async () => {
  for (const load of unloaded) await Promise.allSettled([whenIdle().then(load)]);
};
