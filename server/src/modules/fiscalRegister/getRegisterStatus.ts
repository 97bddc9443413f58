import type { FailureReason } from '@domkrat/core/fiscal/failureReasons';
import type { RegisterDiagnostics, RegisterStatus } from '@domkrat/core/fiscal/schemas';
import type { TenantContext } from '../../context';
import { RegisterError } from '../../integrations/fiscalRegister/registerErrors';
import { readRegisterDiagnostics } from '../../integrations/fiscalRegister/registerState';
import { findRegister, requireRegister } from './registerConnection';

function findPrinterFailure(diagnostics: RegisterDiagnostics): FailureReason | null {
  if (diagnostics.is_cover_open) return 'cover_open';
  return diagnostics.has_paper ? null : 'no_paper';
}

/** Asks the register for its state now. */
export async function getRegisterStatus(context: TenantContext): Promise<RegisterStatus> {
  try {
    const diagnostics = await readRegisterDiagnostics(requireRegister(await findRegister(context)));
    return {
      failure_reason: findPrinterFailure(diagnostics),
      diagnostics,
      checked_at: context.now,
    };
  } catch (error) {
    if (error instanceof RegisterError) {
      return { failure_reason: error.reason, diagnostics: null, checked_at: context.now };
    }
    throw error;
  }
}
