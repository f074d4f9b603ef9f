import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { ActivityCard } from '../../components/activities/ActivityCard';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/dimensions';

const ACTION_WIDTH = 80;
const OPEN_OFFSET_X = -(ACTION_WIDTH + spacing.sm);
const CLOSE_ANIMATION = { toValue: 0, duration: 180, useNativeDriver: true };

/** Asks for deletion on a swipe to the left, a long press, or the screen reader's Delete action. */
export const SwipeableActivityCard = memo(function SwipeableActivityCard({ activity, onDelete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [translateX] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const swipeGesture = usePanGesture({
    testID: 'activity-swipe',
    // A vertical drag scrolls the list, and on iOS a drag to the right goes back.
    activeOffsetX: -10,
    failOffsetX: 10,
    failOffsetY: [-10, 10],
    onActivate: () => setIsSwiping(true),
    onUpdate: ({ translationX }) =>
      translateX.setValue(Math.max(OPEN_OFFSET_X, Math.min(translationX, 0))),
    onDeactivate: handleSwipeEnd,
  });

  function handleSwipeEnd({ translationX, canceled }) {
    Animated.timing(translateX, CLOSE_ANIMATION).start(({ finished }) => setIsSwiping(!finished));
    if (!canceled && translationX < OPEN_OFFSET_X / 2) {
      onDelete(activity);
    }
  }

  return (
    <View>
      {/* At rest the action is absent, or it would show through a pressed card. */}
      {isSwiping && (
        <View aria-hidden style={styles.deleteAction}>
          <Icon icon={Trash} size={22} color="onFill" />
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX }] }}>
          <ActivityCard
            activity={activity}
            disabled={isSwiping}
            accessibilityActions={[{ name: 'delete', label: t('actions.delete') }]}
            onAccessibilityAction={() => onDelete(activity)}
            onLongPress={() => onDelete(activity)}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, radii }) => ({
  deleteAction: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.dangerFill,
  },
}));
