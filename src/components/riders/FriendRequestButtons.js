import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Row } from '../Row';
import { useFriendshipWrite } from './useFriendshipWrite';

export function FriendRequestButtons({ rider, size, style }) {
  const { t } = useTranslation('friends');
  const declineProps = useFriendshipWrite('declineFriendRequest', rider);
  const acceptProps = useFriendshipWrite('acceptFriendRequest', rider);

  const layoutProps = { size, isFlexible: true };
  return (
    <Row style={style}>
      <Button {...declineProps} {...layoutProps} label={t('actions.decline')} variant="secondary" />
      <Button {...acceptProps} {...layoutProps} label={t('actions.accept')} />
    </Row>
  );
}
