import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { ConfirmWriteSheet } from '../../components/sheets/ConfirmWriteSheet';
import { api } from '../../data/api';

export function DecisionButtons({ report }) {
  const { t } = useTranslation('moderation');
  const [chosenResolution, setChosenResolution] = useState(null);

  const resolutions = [
    'dismissed',
    report.canRemoveContent && 'content_removed',
    report.canSuspend && 'suspended',
  ].filter(Boolean);
  const getText = (resolution, key) =>
    t(`decisions.${resolution}.${key}`, { name: report.authorName, context: report.subjectType });

  return (
    <Row isWrapping>
      {resolutions.map(resolution => (
        <Button
          key={resolution}
          label={getText(resolution, 'action')}
          variant={resolution === 'dismissed' ? 'secondary' : 'dangerSubtle'}
          size="small"
          onPress={() => setChosenResolution(resolution)}
          style={styles.button}
        />
      ))}
      {chosenResolution && (
        <ConfirmWriteSheet
          endpoint={api.endpoints.resolveReport}
          args={{ id: report.id, body: { resolution: chosenResolution } }}
          title={getText(chosenResolution, 'title')}
          message={getText(chosenResolution, 'message')}
          confirmLabel={getText(chosenResolution, 'confirm')}
          successMessage={getText(chosenResolution, 'done')}
          isDestructive={chosenResolution !== 'dismissed'}
          onClose={() => setChosenResolution(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
