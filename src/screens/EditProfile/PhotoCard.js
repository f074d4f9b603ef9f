import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { api } from '../../data/api';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useIsOffline } from '../../data/useIsOffline';
import { useProfile } from '../../data/useSession';
import { useToast } from '../../data/useToast';
import { useWriteWithToast } from '../../data/useWriteWithToast';

/** Saves a change at once, independently of the form around it. */
export function PhotoCard() {
  const { t } = useTranslation('account', { keyPrefix: 'profile.photo' });
  const { photoPicker } = usePlatformAdapters();
  const { showToast } = useToast();
  const isOffline = useIsOffline();
  const { id, displayName, photoId } = useProfile();
  const [pickerStatus, setPickerStatus] = useState('closed');
  const [updatePhoto, { isLoading: isUploading }] = useWriteWithToast(api.endpoints.updatePhoto, {
    onSuccess: () => showToast(t('saved')),
  });
  const [deletePhoto, { isLoading: isDeleting }] = useWriteWithToast(api.endpoints.deletePhoto, {
    onSuccess: () => showToast(t('removed')),
  });

  async function choosePhoto() {
    setPickerStatus('open');
    try {
      const base64 = await photoPicker.pickPhoto();
      setPickerStatus('closed');
      if (base64 !== null) {
        updatePhoto({ body: { base64 } });
      }
    } catch {
      setPickerStatus('failed');
    }
  }

  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    isDisabled: isOffline,
    style: styles.button,
  };
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={displayName} userId={id} photoId={photoId} size={84} />
        <Column gap="xs" isFlexible>
          <Text variant="cardTitle">{t('title')}</Text>
          <Text variant="secondary">{t('hint')}</Text>
        </Column>
      </Row>
      {pickerStatus === 'failed' && <Notice tone="danger" message={t('unreadable')} />}
      <Row isWrapping>
        <Button
          {...buttonProps}
          label={t(photoId ? 'change' : 'choose')}
          icon={ImagePlus}
          isBusy={pickerStatus === 'open' || isUploading}
          onPress={choosePhoto}
        />
        {photoId && (
          <Button
            {...buttonProps}
            label={t('remove')}
            isBusy={isDeleting}
            onPress={() => deletePhoto()}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
