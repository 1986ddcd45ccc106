import { createContext } from 'react';

/** Holds `{controllers, clock}`. */
export const AppContext = createContext(null);
