import type { ConfirmationRequest } from '@/services/system-ui/SystemUi';

export const DISCARD_CAPTURE_REQUEST: ConfirmationRequest = {
  title: 'Discard this photo?',
  message: 'It hasn’t been saved, here or in your photo library.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep it',
};
