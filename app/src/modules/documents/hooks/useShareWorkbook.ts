import type { ApiRequest } from '@domkrat/core/api/buildRequest';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useDevice } from '../../../device/DeviceContext';
import { useSession } from '../../../session/SessionContext';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export interface WorkbookSharing {
  /** Reports its own failure. */
  shareWorkbook: () => Promise<void>;
  isSharing: boolean;
}

/** Downloads an XLSX file and opens the share sheet. `fileName` includes the extension. */
export function useShareWorkbook(request: ApiRequest, fileName: string): WorkbookSharing {
  const { api, sync } = useSession();
  const { files } = useDevice();
  const { runAction, isRunning } = useAsyncAction();

  async function shareWorkbook(): Promise<void> {
    await runAction(async () => {
      // A native download cannot refresh an expired access token, and a sync cycle does.
      await sync.refreshCache();

      const file = await files.downloadFile({
        url: api.getUrl(request),
        headers: api.getAuthorizationHeaders(),
        name: fileName,
        mimeType: XLSX_MIME_TYPE,
      });
      await files.shareFiles([file]);
    });
  }

  return { shareWorkbook, isSharing: isRunning };
}
