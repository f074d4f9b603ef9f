import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeleteRow } from '../../components/DeleteRow';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { api } from '../../data/api';
import { EditRouteSheet } from './EditRouteSheet';

export function OwnRouteActions({ route }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);

  const editTitle = t(route.canEditClimbing ? 'edit.nameAndClimb' : 'edit.rename');

  return (
    <>
      <RowGroup title={t('detail.yourRoute')}>
        <ListRow icon={Pencil} title={editTitle} onPress={() => setIsEditing(true)} />
        <DeleteRow
          endpoint={api.endpoints.deleteRoute}
          id={route.id}
          textPrefix="routes:delete"
          onDeleted={navigation.goBack}
        />
      </RowGroup>
      <EditRouteSheet
        route={route}
        title={editTitle}
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
      />
    </>
  );
}
