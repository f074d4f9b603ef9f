import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ChipRow } from '../../../components/ChipRow';
import { api } from '../../../data/api';
import { useWriteWithToast } from '../../../data/useWriteWithToast';
import { useTheme } from '../../../theme/useTheme';

/** Reverses a stored route, or makes it out and back, and undoes either. `children` come first. */
export function RouteVariantChips({ route, onChange, children }) {
  const { t } = useTranslation('routes');
  const { colors } = useTheme();
  const [createVariant, { isLoading }] = useWriteWithToast(api.endpoints.createRouteVariant, {
    onSuccess: variant => onChange(variant.id),
  });

  const { baseRouteId = route.id, isReversed = false, isOutAndBack = false } = route.variant ?? {};

  function changeVariant(changes) {
    const body = { isReversed, isOutAndBack, ...changes };
    if (body.isReversed || body.isOutAndBack) {
      createVariant({ id: baseRouteId, body, skipsInvalidation: true });
    } else {
      onChange(baseRouteId);
    }
  }

  return (
    <ChipRow isWrapping>
      {children}
      {(route.variant || route.shape !== 'out_and_back') && (
        <Chip
          label={t('variant.reverse')}
          isSelected={isReversed}
          disabled={isLoading}
          onPress={() => changeVariant({ isReversed: !isReversed })}
        />
      )}
      {(isOutAndBack || route.shape === 'one_way') && (
        <Chip
          label={t('variant.outAndBack')}
          isSelected={isOutAndBack}
          disabled={isLoading}
          onPress={() => changeVariant({ isOutAndBack: !isOutAndBack })}
        />
      )}
      {isLoading && (
        <ActivityIndicator aria-label={t('common:loading')} color={colors.textSecondary} />
      )}
    </ChipRow>
  );
}
