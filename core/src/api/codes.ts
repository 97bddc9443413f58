import type { AuthResponseCode } from '../auth/contract';
import type { BoardResponseCode } from '../board/contract';
import type { ClientResponseCode } from '../clients/contract';
import type { EmployeeResponseCode } from '../employees/contract';
import type { FinanceResponseCode } from '../finance/contract';
import type { FiscalResponseCode } from '../fiscal/contract';
import type { ImportResponseCode } from '../imports/contract';
import type { KnowledgeResponseCode } from '../knowledge/contract';
import type { MarketingResponseCode } from '../marketing/contract';
import type { MediaResponseCode } from '../media/contract';
import type { MessageResponseCode } from '../messages/contract';
import type { OrderResponseCode } from '../orders/contract';
import type { PaymentResponseCode } from '../payments/contract';
import type { PayrollResponseCode } from '../payroll/contract';
import type { RecommendationResponseCode } from '../recommendations/contract';
import type { ScheduleResponseCode } from '../schedule/contract';
import type { ShiftResponseCode } from '../shifts/contract';
import type { StockResponseCode } from '../stock/contract';
import type { SupplierResponseCode } from '../suppliers/contract';
import type { TelephonyResponseCode } from '../telephony/contract';

export type GeneralErrorCode =
  | 'malformed_request'
  | 'unauthenticated'
  | 'permission_denied'
  | 'organisation_suspended'
  | 'not_found'
  | 'already_exists'
  | 'payload_too_large'
  | 'invalid_value'
  | 'idempotency_key_reused'
  | 'app_update_required'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable';

/** The code of an error or a warning. The app has a Russian message for each. */
export type ResponseCode =
  | GeneralErrorCode
  | AuthResponseCode
  | BoardResponseCode
  | ClientResponseCode
  | EmployeeResponseCode
  | FinanceResponseCode
  | FiscalResponseCode
  | ImportResponseCode
  | KnowledgeResponseCode
  | MarketingResponseCode
  | MediaResponseCode
  | MessageResponseCode
  | OrderResponseCode
  | PaymentResponseCode
  | PayrollResponseCode
  | RecommendationResponseCode
  | ScheduleResponseCode
  | ShiftResponseCode
  | StockResponseCode
  | SupplierResponseCode
  | TelephonyResponseCode;
