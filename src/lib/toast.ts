import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { playResultHaptic } from './haptics';

export function showSuccessToast(message: string): void {
  playResultHaptic('success');
  showToast('success', message);
}

export function showErrorToast(message: string): void {
  playResultHaptic('error');
  showToast('error', message);
}

export function showInfoToast(message: string): void {
  showToast('info', message);
}

function showToast(variant: 'success' | 'error' | 'info', message: string): void {
  toast[variant](message);
  AccessibilityInfo.announceForAccessibility(message);
}
