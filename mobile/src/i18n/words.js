import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import i18n from '.';

const WordsContext = createContext(i18n.t);

/** The app's one `useTranslation`: each call of it copies the i18next instance, which adds up on every screen. */
export const WordsProvider = ({ children }) => <WordsContext value={useTranslation().t}>{children}</WordsContext>;

/** i18next's `t`, for the keys under `prefix` if there is one. */
export const useWords = (prefix) => {
  const t = useContext(WordsContext);
  return useMemo(() => (prefix ? (key, values) => t(`${prefix}.${key}`, values) : t), [t, prefix]);
};
