import { useLayoutEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createFormatters } from './createFormatters';
import { i18n } from './i18n';
import { FormattersContext } from './useFormatters';

/** Sets the language of every string, and provides `useFormatters`. */
export function LocaleProvider({ units, language, timeZone, children }) {
  const formatters = useMemo(
    () => createFormatters({ units, language, timeZone }),
    [units, language, timeZone],
  );

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
