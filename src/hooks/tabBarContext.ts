import { createContext } from 'react';

/** True inside the tab navigator, whose bar covers the bottom safe area. */
export const TabBarContext = createContext(false);
