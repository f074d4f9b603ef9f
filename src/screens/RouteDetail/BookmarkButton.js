import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { api } from '../../data/api';
import { useBookmarkedRoutes } from '../../data/routes/useBookmarkedRoutes';
import { useIsOffline } from '../../data/useIsOffline';
import { useToast } from '../../data/useToast';
import { useWriteWithToast } from '../../data/useWriteWithToast';

export function BookmarkButton({ routeId }) {
  const { t } = useTranslation('routes');
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const isBookmarked = useBookmarkedRoutes().some(route => route.id === routeId);
  const [toggleBookmark, { isLoading }] = useWriteWithToast(
    isBookmarked ? api.endpoints.unbookmarkRoute : api.endpoints.bookmarkRoute,
    { onSuccess: () => showToast(t(isBookmarked ? 'bookmark.removed' : 'bookmark.added')) },
  );

  return (
    <IconButton
      icon={isBookmarked ? BookmarkCheck : Bookmark}
      label={t(isBookmarked ? 'bookmark.remove' : 'bookmark.add')}
      variant={isBookmarked ? 'accent' : 'surface'}
      isBusy={isLoading}
      isDisabled={isOffline}
      onPress={() => toggleBookmark({ id: routeId })}
    />
  );
}
