import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { usePlatformAdapters } from './PlatformAdaptersContext';
import { useToast } from './useToast';

/**
 * Downloads a `{fileName, mimeType, content}` response and opens the share sheet with that file.
 * A response with a `nextCursor` is followed by further parts of the file.
 * A failure is shown as a toast.
 *
 * @param {object} endpoint A query of `api.endpoints`.
 */
export function useFileExport(endpoint) {
  const dispatch = useDispatch();
  const { fileSystem, share } = usePlatformAdapters();
  const { showErrorToast } = useToast();
  const [isExporting, setIsExporting] = useState(false);

  function downloadPart(args) {
    const request = dispatch(endpoint.initiate(args, { forceRefetch: true }));
    return request.unwrap().finally(request.unsubscribe);
  }

  async function downloadFile(args) {
    let part = await downloadPart(args);
    const { fileName, mimeType } = part;
    let uri = await fileSystem.writeTemporaryFile({ fileName, text: part.content });
    while (part.nextCursor) {
      part = await downloadPart({ ...args, cursor: part.nextCursor });
      uri = await fileSystem.appendToFile({ uri, text: part.content });
    }
    return { uri, fileName, mimeType };
  }

  async function exportFile(args) {
    setIsExporting(true);
    try {
      await share.shareFile(await downloadFile(args));
    } catch (error) {
      showErrorToast(error, () => exportFile(args));
    } finally {
      setIsExporting(false);
    }
  }

  return { exportFile, isExporting };
}
