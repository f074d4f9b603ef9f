import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Column';
import { HeroCard } from '../../components/HeroCard';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useProfile } from '../../data/useSession';
import { joinFacts } from '../../i18n/joinFacts';

/** Previews the public profile with the entered name, or else the generated one. */
export function ProfilePreview({ control }) {
  const { t } = useTranslation('account');
  const { id, displayName, areaName } = useProfile();
  const typedName = useWatch({ control, name: 'displayName' });

  const name = typedName.trim() || displayName;

  return (
    <HeroCard isCompact accessible>
      <Row gap="md">
        <Avatar name={name} userId={id} size={48} />
        <Column gap="none" isFlexible>
          <Text variant="caption">{t('onboarding.preview')}</Text>
          <Text variant="subheading" numberOfLines={1}>
            {joinFacts([name, areaName])}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
