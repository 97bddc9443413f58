import { AccessibilityInfo, Vibration } from 'react-native';

const VIBRATION_MS = 40;

/** Confirms an accepted scan to an employee who is looking at the goods. */
export function signalScan(itemName: string): void {
  Vibration.vibrate(VIBRATION_MS);
  AccessibilityInfo.announceForAccessibility(itemName);
}
