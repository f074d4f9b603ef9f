import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatformAdapters } from '../../data/PlatformAdaptersContext';
import { useToast } from '../../data/useToast';

// An uploaded route's coordinates can exceed AsyncStorage's limits, so a draft keeps them in a file.
// The server cannot supply them: it never stores a recording's trimmed ends.

/** The editor's `sources` as the stored draft holds them. */
export function omitCoordinates({ upload, ...sources }) {
  return { ...sources, upload: upload ? { ...upload, coordinates: undefined } : null };
}

/** Writes the coordinates of `upload` to the draft's file, unless they were read from it. */
export function useDraftFileWriter(upload, initialDraft) {
  const { t } = useTranslation('routeEditor');
  const { fileSystem } = usePlatformAdapters();
  const { showInfoToast } = useToast();
  const reportFailure = useEffectEvent(() => showInfoToast(t('draftFile.notSaved')));

  const draftId = initialDraft.rideId;
  const coordinates = upload?.coordinates;
  const initialCoordinates = initialDraft.route.sources.upload?.coordinates;

  useEffect(() => {
    if (coordinates && coordinates !== initialCoordinates) {
      const text = JSON.stringify(coordinates);
      fileSystem.writeDraftFile({ draftId, text }).catch(() => reportFailure());
    }
  }, [fileSystem, draftId, coordinates, initialCoordinates]);
}

/** Returns a function that resolves to a stored draft with the coordinates of its file. */
export function useDraftFileReader() {
  const { t } = useTranslation('routeEditor');
  const { fileSystem } = usePlatformAdapters();
  const { showInfoToast } = useToast();

  function reportLoss({ sources: { upload }, routeIds }) {
    if (!routeIds.upload) {
      showInfoToast(t('draftFile.lost', { name: upload.name }));
    } else if (upload.trimEnds) {
      showInfoToast(t('draftFile.lost', { name: upload.name, context: 'trimmed' }));
    }
  }

  async function readUpload({ rideId, route }) {
    try {
      const coordinates = JSON.parse(await fileSystem.readDraftFile(rideId));
      return { ...route.sources.upload, coordinates };
    } catch {
      reportLoss(route);
      return null;
    }
  }

  return async draft => {
    const { route } = draft;
    const upload = route.sources.upload && (await readUpload(draft));
    return { ...draft, route: { ...route, sources: { ...route.sources, upload } } };
  };
}
