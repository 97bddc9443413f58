import type { OrganisationSummary } from '@domkrat/core/dashboard/schemas';
import { useState } from 'react';
import { useAsyncAction } from '../../../common/useAsyncAction';
import { useSession } from '../../../session/SessionContext';
import { showToast } from '../../../stores/toastStore';

interface OrganisationSwitch {
  /** The target of the running switch. */
  pendingOrgId: string | undefined;
  openOrganisation: (organisation: OrganisationSummary) => Promise<unknown>;
}

export function useOrganisationSwitch(): OrganisationSwitch {
  const { switchOrganisation } = useSession();
  const { runAction, isRunning } = useAsyncAction();
  const [selectedOrgId, setSelectedOrgId] = useState<string>();

  async function openOrganisation({ org_id, name }: OrganisationSummary): Promise<void> {
    setSelectedOrgId(org_id);
    await switchOrganisation(org_id);
    showToast('success', 'Вы перешли в другую организацию', name);
  }

  return {
    pendingOrgId: isRunning ? selectedOrgId : undefined,
    openOrganisation: (organisation) => runAction(() => openOrganisation(organisation)),
  };
}
