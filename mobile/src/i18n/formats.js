import { DEFAULT_FORMATS } from '@kettlehour/rules/formats';
import { createContext, useContext } from 'react';

export const FormatsContext = createContext(DEFAULT_FORMATS);

/** How this phone writes dates and times: see `rules/src/formats.js`. */
export const useFormats = () => useContext(FormatsContext);
