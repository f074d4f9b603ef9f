import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ActivityCard } from '../../components/activities/ActivityCard';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../theme/createThemedStyles';

/** Asks for deletion on a swipe to the left, a long press, or the screen reader's Delete action. */
export const SwipeableActivityCard = memo(function SwipeableActivityCard({ activity, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const swipeable = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function handleSwipe() {
    swipeable.current.close();
    onDelete(activity);
  }

  // At rest the action is transparent, or it would show through a pressed card.
  function renderDeleteAction() {
    return (
      <View aria-hidden style={[styles.deleteAction, !isSwiping && styles.transparent]}>
        <Icon icon={Trash} size={22} color="onFill" />
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootFriction={8}
      // A swipe to the right is left to iOS, which goes back with it.
      dragOffsetFromLeft={width}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableOpen={handleSwipe}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      <ActivityCard
        activity={activity}
        disabled={isSwiping}
        accessibilityActions={[{ name: 'delete', label: t('actions.delete') }]}
        onAccessibilityAction={() => onDelete(activity)}
        onLongPress={() => onDelete(activity)}
      />
    </Swipeable>
  );
});

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  transparent: { opacity: 0 },
  deleteAction: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.dangerFill,
  },
}));
