import type { OrderLink } from '@domkrat/core/recommendations/schemas';
import { useState } from 'react';
import { useOnlineWrite } from '../../../api/useOnlineWrite';
import { buildIssueLinkRequest } from '../services/orderLinkRequests';

interface OrderLinkState {
  /** Undefined until `issueLink` succeeds. */
  link: OrderLink | undefined;
  isIssuing: boolean;
  issueLink: () => Promise<void>;
  clearLink: () => void;
}

export function useOrderLink(orderId: string): OrderLinkState {
  const { sendWrite, isSending } = useOnlineWrite(buildIssueLinkRequest);
  const [link, setLink] = useState<OrderLink>();

  async function issueLink(): Promise<void> {
    setLink((await sendWrite(orderId))?.data);
  }

  return { link, isIssuing: isSending, issueLink, clearLink: () => setLink(undefined) };
}
