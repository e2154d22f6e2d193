import { createContext } from 'react';

/** `{ dataLayer, session }`, where `session` is the current state of `dataLayer.sessionStore`. */
export const DataLayerContext = createContext(null);
