import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../components/form/SearchField';
import { StackScreen } from '../../components/screen/StackScreen';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useFriendRequestCount } from '../../data/friends/useFriendRequests';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { useSearchText } from '../../data/useSearchText';
import { FriendsSection } from './FriendsSection';
import { RequestsSection } from './RequestsSection';
import { SearchResults } from './SearchResults';
import { SimilarSection } from './SimilarSection';

const SECTIONS = { friends: FriendsSection, requests: RequestsSection, similar: SimilarSection };

export function FriendsScreen({ route: { params } }) {
  const { t } = useTranslation('friends');
  const { searchText, setSearchText, query } = useSearchText();
  const [section, setSection] = useState(params?.section ?? 'friends');
  const requestCount = useFriendRequestCount();

  const Section = SECTIONS[section];
  const tabs = [
    { value: 'friends', label: t('title') },
    { value: 'requests', label: t('requests.tab'), badgeCount: requestCount },
    { value: 'similar', label: t('similar.tab') },
  ];

  const toolbar = (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t('search.placeholder')}
        maxLength={FIELD_LIMITS.searchRiders.query.maxLength}
      />
      {!query && <UnderlineTabs options={tabs} value={section} onChange={setSection} />}
    </>
  );
  return (
    <StackScreen title={t('title')} toolbar={toolbar} isScrollable={false}>
      {query ? <SearchResults name={query} /> : <Section onSelectSection={setSection} />}
    </StackScreen>
  );
}
