import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { spacing } from '../../theme/dimensions';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { RowGroup } from '../RowGroup';
import { ConfirmWriteSheet } from '../sheets/ConfirmWriteSheet';

/**
 * A blocked or suspended rider, with a button that lifts the restriction through `liftEndpoint`.
 * `textKey` is the namespace and prefix of the translations, such as "friends:unblock".
 * `children` are further rows.
 */
export function RestrictedRiderCard({ rider, restrictedAt, liftEndpoint, textKey, children }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const isCompactWidth = useIsCompactWidth();
  const [isConfirming, setIsConfirming] = useState(false);

  const { userId, displayName: name } = rider;
  const getText = key => t(`${textKey}.${key}`, { name, date: formatShortDate(restrictedAt) });

  const liftButton = (
    <Button
      label={getText('action')}
      aria-label={getText('label')}
      variant="secondary"
      size="small"
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} userId={userId} />}
          title={name}
          subtitle={getText('since')}
          trailing={!isCompactWidth && liftButton}
        />
        {children}
        {isCompactWidth && <View style={styles.footer}>{liftButton}</View>}
      </RowGroup>
      {isConfirming && (
        <ConfirmWriteSheet
          endpoint={liftEndpoint}
          args={{ id: userId }}
          title={getText('title')}
          message={getText('message')}
          confirmLabel={getText('confirm')}
          successMessage={getText('done')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
