import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Column } from '../Column';
import { HeroCard } from '../HeroCard';
import { Illustration } from '../states/Illustration';
import { Text } from '../Text';
import { useNavigationActions } from '../useNavigationActions';

/** Replaces the fitness profile of a rider whose activities are all excluded, for `reasons`. */
export function AllLeftOutState({ reasons }) {
  const { t } = useTranslation('activities');
  const navigation = useNavigation();
  const { importRides } = useNavigationActions();

  return (
    <HeroCard media={<Illustration name="activities" size="banner" />}>
      <Column gap="sm">
        <Text variant="subheading" role="heading">
          {t('leftOut.allTitle')}
        </Text>
        {reasons.map(reason => (
          <Text key={reason} color="textSecondary">
            {t(`leftOut.explanations.${reason}`)}
          </Text>
        ))}
        <Text color="textSecondary">{t('leftOut.allMessage')}</Text>
      </Column>
      <Column>
        <Button {...importRides} icon={Upload} />
        <Button
          variant="secondary"
          label={t('fitness.activitiesHint')}
          onPress={() => navigation.navigate('Activities')}
        />
      </Column>
    </HeroCard>
  );
}
