import type { SaveTemplateInput, TelegramLink } from '@domkrat/core/messages/schemas';
import { type OnlineWrite, useOnlineWrite } from '../../../api/useOnlineWrite';
import {
  buildSaveTemplateRequest,
  buildTelegramLinkRequest,
  buildTelegramUnlinkRequest,
} from '../services/messageRequests';

export function useSaveTemplateWrite(): OnlineWrite<SaveTemplateInput> {
  return useOnlineWrite(buildSaveTemplateRequest);
}

export function useTelegramLinkWrite(clientId: string): OnlineWrite<void, TelegramLink> {
  return useOnlineWrite(() => buildTelegramLinkRequest(clientId));
}

export function useTelegramUnlinkWrite(clientId: string): OnlineWrite {
  return useOnlineWrite(() => buildTelegramUnlinkRequest(clientId));
}
