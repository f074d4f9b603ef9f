import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../components/useToast';
import { usePlatformAdapters } from './PlatformAdaptersContext';

/**
 * Downloads a `{fileName, mimeType, content}` response and opens the share sheet with that file.
 * A failure is shown as a toast.
 *
 * @param {object} endpoint A query of `api.endpoints`.
 */
export function useFileExport(endpoint) {
  const dispatch = useDispatch();
  const { fileSystem, share } = usePlatformAdapters();
  const { showErrorToast } = useToast();
  const [isExporting, setIsExporting] = useState(false);

  async function exportFile(args) {
    setIsExporting(true);
    try {
      const { fileName, mimeType, content } = await dispatch(
        endpoint.initiate(args, { subscribe: false, forceRefetch: true }),
      ).unwrap();
      const uri = await fileSystem.writeTemporaryFile({ fileName, text: content });
      await share.shareFile({ uri, fileName, mimeType });
    } catch (error) {
      showErrorToast(error, () => exportFile(args));
    } finally {
      setIsExporting(false);
    }
  }

  return { exportFile, isExporting };
}
