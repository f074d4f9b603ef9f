import { ActivityPicker } from './ActivityPicker';
import { RouteDrawing } from './RouteDrawing';
import { RouteFilePicker } from './RouteFilePicker';
import { TrackReview } from './TrackReview';

/**
 * Makes a route by drawing, from a file or from a recorded activity. It fills a screen that does
 * not scroll. `editor` is the result of `useRouteEditor`. `trackActions` follow the totals of a file
 * or an activity.
 */
export function RouteEditor({
  editor: { mode, source, setSource, preview },
  canCorrectClimb = true,
  trackActions,
}) {
  if (mode === 'draw') {
    return <RouteDrawing source={source} preview={preview} onChange={setSource} />;
  }
  if (source) {
    return (
      <TrackReview
        source={source}
        preview={preview}
        canCorrectClimb={canCorrectClimb}
        onChange={setSource}
      >
        {trackActions}
      </TrackReview>
    );
  }
  const Picker = mode === 'upload' ? RouteFilePicker : ActivityPicker;
  return <Picker onPick={setSource} />;
}
