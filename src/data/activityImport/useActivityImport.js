import { createContext, useContext } from 'react';

export const ImportActionsContext = createContext(null);
export const ImportSummaryContext = createContext(null);

/** Gives the actions of ActivityImportProvider. They do not change with the import's progress. */
export function useImportActions() {
  return useContext(ImportActionsContext);
}

/** Gives the result of `summarizeImport` for the current import, or null when there is none. */
export function useImportSummary() {
  return useContext(ImportSummaryContext);
}
