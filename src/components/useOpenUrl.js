import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../data/useToast';

/** A phone without a browser or a mail app cannot open a URL, so the rider is shown it instead. */
export function useOpenUrl() {
  const { t } = useTranslation('account');
  const { showInfoToast } = useToast();

  return url =>
    Linking.openURL(url).catch(() =>
      showInfoToast(t('links.cannotOpen', { address: url.replace(/^mailto:/, '') })),
    );
}
