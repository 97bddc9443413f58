import { useAsyncAction } from '../../../common/useAsyncAction';
import type { LocalFile } from '../../../device/deviceAdapters';
import { useDevice } from '../../../device/DeviceContext';
import { showToast } from '../../../stores/toastStore';
import type { PdfDocument } from '../model/printLayout';

interface PdfSharing {
  /** Prints each document and opens one share sheet for all of them. Reports its own failure. */
  sharePdf: (...documents: PdfDocument[]) => Promise<void>;
  isSharing: boolean;
}

function reportFailure(): void {
  showToast('error', 'Не удалось создать PDF', 'Проверьте свободную память и повторите.');
}

export function useSharePdf(): PdfSharing {
  const { files } = useDevice();
  const { runAction, isRunning } = useAsyncAction({ onError: reportFailure });

  async function sharePdf(...documents: PdfDocument[]): Promise<void> {
    await runAction(async () => {
      const pdfFiles: LocalFile[] = [];
      // Android rejects concurrent conversions.
      for (const { markup, fileName } of documents) {
        pdfFiles.push(await files.createPdf(markup, fileName));
      }
      await files.shareFiles(pdfFiles);
    });
  }

  return { sharePdf, isSharing: isRunning };
}
