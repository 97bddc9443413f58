import axios from 'axios';
import type { QueryParameters } from '../../../api/legacy/useServerQuery';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useDevice } from '../../../device/DeviceContext';
import { useSession } from '../../../session/SessionContext';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

interface WorkbookSharing {
  /** `fileName` includes the `.xlsx` extension. Reports its own failure. */
  shareWorkbook: (path: string, fileName: string, query?: QueryParameters) => Promise<void>;
  isSharing: boolean;
}

/** Downloads an XLSX file from a route of the server and opens the share sheet. */
export function useShareWorkbook(): WorkbookSharing {
  const { api, sync } = useSession();
  const { files } = useDevice();
  const { runAction, isRunning } = useAsyncAction();

  async function shareWorkbook(
    path: string,
    fileName: string,
    query?: QueryParameters,
  ): Promise<void> {
    await runAction(async () => {
      // A native download cannot refresh an expired access token, and a sync cycle does.
      await sync.refreshCache();

      const file = await files.downloadFile({
        url: axios.getUri({ baseURL: api.apiUrl, url: path, params: query }),
        headers: api.getAuthorizationHeaders(),
        name: fileName,
        mimeType: XLSX_MIME_TYPE,
      });
      await files.shareFiles([file]);
    });
  }

  return { shareWorkbook, isSharing: isRunning };
}
