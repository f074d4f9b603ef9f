import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/dimensions';
import { SwitchRow } from '../SwitchRow';
import { RouteReview } from './RouteReview';

/** The line of an uploaded file or an activity. A recording's ends can be trimmed. */
export function TrackReview({ source, preview, canCorrectClimb, onChange, children }) {
  const { t } = useTranslation('routeEditor');

  const isRecording = Boolean(source.activityId) || source.isRecording;

  return (
    <RouteReview
      title={source.name ?? t('activity.title')}
      line={preview.data}
      query={preview}
      isUpdating={preview.isFetching}
      enteredClimbM={source.elevationGainM}
      canCorrectClimb={canCorrectClimb}
      onClimbChange={elevationGainM =>
        onChange({ ...source, elevationGainM, isClimbingCorrected: elevationGainM !== null })
      }
      onReplace={() => onChange(null)}
    >
      {isRecording && (
        <View style={styles.switchRow}>
          <SwitchRow
            title={t('trim.title')}
            subtitle={t(source.trimEnds ? 'trim.on' : 'trim.off')}
            value={source.trimEnds}
            onChange={trimEnds => onChange({ ...source, trimEnds })}
          />
        </View>
      )}
      {children}
    </RouteReview>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.sm },
});
