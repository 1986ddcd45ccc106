import { createContext } from 'react';

/** Holds the result of getAppInstance. */
export const AppContext = createContext(null);
