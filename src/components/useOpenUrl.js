import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../data/useToast';

/** Displays the URL when the phone has no app that can open it. */
export function useOpenUrl() {
  const { t } = useTranslation('account');
  const { showInfoToast } = useToast();

  return url =>
    Linking.openURL(url).catch(() =>
      showInfoToast(t('links.cannotOpen', { address: url.replace(/^mailto:/, '') })),
    );
}
