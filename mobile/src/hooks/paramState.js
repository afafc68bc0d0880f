import { useState } from 'react';

/**
 * State that starts from a route's param, and holds until another screen sends new params. `setParams` would redraw
 * every navigator.
 */
export const useParamState = (params, name) => {
  'use memo';
  const [own, setOwn] = useState(null);
  return [own && own.params === params ? own.value : params?.[name], (value) => setOwn({ params, value })];
};
