import { createContext, useContext } from 'react';

export const DeskContext = createContext(null);

/** The `desk` of the ClassDesk above. As a prop, it would redraw the whole page for each check-in and keystroke. */
export const useDesk = () => useContext(DeskContext);
