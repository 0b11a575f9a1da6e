import { haptics } from '../platform/haptics';
import { showToast } from './toast-store';

/** The answer to anything logged in one tap. */
export function confirmLogged(message: string, undo?: () => unknown) {
  haptics.success();
  showToast({ message, undo });
}
