import { usePushRegistration } from '../hooks/usePushRegistration';

export function PushRegistration(): null {
  usePushRegistration();

  return null;
}
