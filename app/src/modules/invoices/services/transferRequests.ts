import { buildRequest, type ReadRequest } from '@domkrat/core/api/buildRequest';
import { bankTransferEndpoints } from '@domkrat/core/bankTransfers/endpoints';
import type {
  BankStatement,
  BankTransfer,
  CreateBankTransferInput,
  TransferFields,
} from '@domkrat/core/bankTransfers/schemas';
import { MINUTE_MS } from '@domkrat/core/common/localTime';
import type { ApiClient } from '../../../api/createApiClient';
import type { FileAdapter, LocalFile } from '../../../device/deviceAdapters';
import type { OnlineWriteRequest } from '../../../sync/onlineWrites';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export function buildGetTransferRequest(id: string): ReadRequest<BankTransfer> {
  return buildRequest(bankTransferEndpoints.getBankTransfer, { params: { id } });
}

export function buildCreateTransferRequest(
  body: CreateBankTransferInput,
): OnlineWriteRequest<BankTransfer> {
  return buildRequest(bankTransferEndpoints.createBankTransfer, { body });
}

export function buildReverseTransferRequest(id: string): OnlineWriteRequest {
  return buildRequest(bankTransferEndpoints.reverseBankTransfer, { params: { id } });
}

export function buildRepayAdvanceRequest(
  clientId: string,
  body: TransferFields,
): OnlineWriteRequest {
  return buildRequest(bankTransferEndpoints.repayAdvance, { params: { id: clientId }, body });
}

export function buildApplyAdvanceRequest(clientId: string): OnlineWriteRequest {
  return buildRequest(bankTransferEndpoints.applyAdvance, { params: { id: clientId } });
}

export async function uploadBankStatement(
  api: ApiClient,
  files: FileAdapter,
  file: LocalFile,
): Promise<BankStatement> {
  const formData = new FormData();
  await files.appendToFormData(formData, 'file', file);

  const response = await api.sendRequest(
    buildRequest(bankTransferEndpoints.parseBankStatement, {}),
    {
      data: formData,
      // In React Native axios would otherwise label the body as URL-encoded.
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    },
  );
  return response.data;
}
