import { createContext, useContext } from 'react';

export const FormattersContext = createContext(null);

/** @returns {ReturnType<typeof import('./createFormatters').createFormatters>} */
export function useFormatters() {
  return useContext(FormattersContext);
}
