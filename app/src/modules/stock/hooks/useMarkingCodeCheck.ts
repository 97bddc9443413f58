import { getCodeMessage } from '../../../api/getErrorMessage';
import { useSession } from '../../../session/SessionContext';
import { findCodeRefusal, type CodeTarget } from '../model/markingChecks';

/** The returned function gives the message that refuses a code, or null for an acceptable one. */
export function useMarkingCodeCheck(): (target: CodeTarget, scannedText: string) => string | null {
  const { sync } = useSession();

  return (target, scannedText) => {
    const refusal = findCodeRefusal(sync.store.getState().tables, target, scannedText);
    return refusal && getCodeMessage(refusal);
  };
}
