import { useState } from 'react';
import { useIsOffline } from '../../data/useIsOffline';
import { useProfileWrite } from '../../data/useProfileWrite';
import { ListRow } from '../ListRow';

/**
 * A row that shows a profile setting and opens a sheet to change it.
 *
 * @param {object} props
 * @param {(sheetProps: {isVisible, title, onClose}, saveChanges: Function) => object} props.renderSheet
 *   `saveChanges` takes fields of PATCH /v1/me.
 */
export function SettingRow({ title, renderSheet, ...rowProps }) {
  const isOffline = useIsOffline();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [updateProfile, { isLoading }] = useProfileWrite();

  return (
    <>
      <ListRow
        title={title}
        disabled={isOffline}
        isBusy={isLoading}
        onPress={() => setIsSheetVisible(true)}
        {...rowProps}
      />
      {renderSheet(
        { isVisible: isSheetVisible, title, onClose: () => setIsSheetVisible(false) },
        changes => updateProfile({ body: changes }),
      )}
    </>
  );
}
