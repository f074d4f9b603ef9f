import { useTranslation } from 'react-i18next';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';

const DIFFICULTIES = [1, 2, 3, 4, 5];

/** The `{value, label}` choices by which curated routes are described and filtered. */
export function useRouteOptions() {
  const { t } = useTranslation('routes');

  return {
    difficultyOptions: DIFFICULTIES.map(difficulty => ({
      value: difficulty,
      label: t(`difficultyLevels.${difficulty}`),
      description: t('difficultyOfFive', { difficulty }),
    })),
    tagOptions: FIELD_LIMITS.listCuratedRoutes.tag.enum.map(tag => ({
      value: tag,
      label: t(`tags.${tag}`),
    })),
  };
}
