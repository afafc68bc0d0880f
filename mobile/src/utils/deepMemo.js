import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';

/** `memo` for a component whose props hold plain data that each render makes anew. */
export const deepMemo = (Component) => memo(Component, (before, after) => replaceEqualDeep(before, after) === before);
