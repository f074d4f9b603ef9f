import { useState } from 'react';
import { createReturnAction } from './createReturnAction';
import { LineEditor } from './LineEditor';
import { TraceReview } from './TraceReview';

/**
 * Returns `newLine` to AdminRouteForm. With the `trace` parameter it first offers the server's trace
 * of the stored overview; otherwise it opens the editor on the `waypoints` parameter.
 */
export function AdminRouteLineScreen({ navigation, route: { params } }) {
  const [isEditing, setIsEditing] = useState(!params.trace);

  function returnLine(newLine) {
    navigation.dispatch(createReturnAction(newLine));
  }

  if (isEditing) {
    return <LineEditor waypoints={params.waypoints} />;
  }
  return <TraceReview {...params.trace} onAccept={returnLine} onEdit={() => setIsEditing(true)} />;
}
