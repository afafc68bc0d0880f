import { createContext, useContext, useState } from 'react';
import { createTapGuard } from './createTapGuard';

const TapGuardContext = createContext(null);

export const useTapGuard = () => useContext(TapGuardContext);

const TapGuard = ({ children }) => {
  const [guard] = useState(createTapGuard);
  return <TapGuardContext value={guard}>{children}</TapGuardContext>;
};

export default TapGuard;
