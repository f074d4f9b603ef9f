import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextAction } from '../../components/TextAction';
import { useOpenUrl } from '../../components/useOpenUrl';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';

export function LegalLinks() {
  const { t } = useTranslation('account');
  const { termsUrl, privacyUrl } = usePlatformAdapters().configuration;
  const openUrl = useOpenUrl();

  return (
    <Column gap="none">
      <Text variant="caption" align="center">
        {t('signIn.consent')}
      </Text>
      <Row justify="center" gap="xxl" isWrapping>
        <TextAction
          label={t('links.terms')}
          color="textSecondary"
          onPress={() => openUrl(termsUrl)}
        />
        <TextAction
          label={t('links.privacy')}
          color="textSecondary"
          onPress={() => openUrl(privacyUrl)}
        />
      </Row>
    </Column>
  );
}
