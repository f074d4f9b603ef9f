import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import { useTranslation } from 'react-i18next';
import { NavigationRow } from '../../components/account/NavigationRow';
import { HeroCard } from '../../components/HeroCard';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { RowGroup } from '../../components/RowGroup';
import { StackScreen } from '../../components/screen/StackScreen';
import { Text } from '../../components/Text';
import { useOpenUrl } from '../../components/useOpenUrl';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';

const DATA_SOURCE_URLS = {
  mapbox: 'https://www.mapbox.com/about/maps',
  openStreetMap: 'https://www.openstreetmap.org/copyright',
  geoNames: 'https://www.geonames.org',
  simpleMaps: 'https://simplemaps.com/data/world-cities',
  countries: 'https://github.com/dr5hn/countries-states-cities-database',
  japanPost: 'https://www.post.japanpost.jp/zipcode/download.html',
  srtm: 'https://www.earthdata.nasa.gov/data/instruments/srtm',
};

function LinkRow({ url, ...rowProps }) {
  const openUrl = useOpenUrl();

  return <ListRow role="link" onPress={() => openUrl(url)} {...rowProps} />;
}

export function AboutScreen() {
  const { t } = useTranslation('account');
  const { appVersion, termsUrl, privacyUrl, contactUrl } = usePlatformAdapters().configuration;

  return (
    <StackScreen title={t('about.title')}>
      <HeroCard>
        <Logo size={36} />
        <Text color="textSecondary">{t('about.meaning')}</Text>
        <Text variant="label">{t('about.version', { appVersion })}</Text>
      </HeroCard>
      <RowGroup>
        <LinkRow url={contactUrl} icon={MessageCircle} title={t('links.contact')} />
        <LinkRow url={termsUrl} icon={FileText} title={t('links.terms')} />
        <LinkRow url={privacyUrl} icon={Lock} title={t('links.privacy')} />
        <NavigationRow screenName="Licenses" icon={Scale} title={t('licenses.title')} />
      </RowGroup>
      <RowGroup title={t('about.dataCredits')}>
        {Object.entries(DATA_SOURCE_URLS).map(([key, url]) => (
          <LinkRow
            key={key}
            url={url}
            title={t(`about.sources.${key}.title`)}
            subtitle={t(`about.sources.${key}.description`)}
          />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
