import type { FailureReason } from '@domkrat/core/fiscal/failureReasons';
import { supportsMarking } from '@domkrat/core/fiscal/ffdVersions';
import type { RegisterDiagnostics, RegisterStatus } from '@domkrat/core/fiscal/schemas';
import type { TenantContext } from '../../context';
import { RegisterError } from '../../integrations/fiscalRegister/registerErrors';
import { readRegisterDiagnostics } from '../../integrations/fiscalRegister/registerState';
import { findRegister, requireRegister } from './registerConnection';

function findFailure(diagnostics: RegisterDiagnostics): FailureReason | null {
  if (diagnostics.is_cover_open) return 'cover_open';
  if (!diagnostics.has_paper) return 'no_paper';
  return supportsMarking(diagnostics.ffd_version) ? null : 'ffd_outdated';
}

/** Asks the register for its state now. */
export async function getRegisterStatus(context: TenantContext): Promise<RegisterStatus> {
  try {
    const diagnostics = await readRegisterDiagnostics(requireRegister(await findRegister(context)));
    return {
      failure_reason: findFailure(diagnostics),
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
