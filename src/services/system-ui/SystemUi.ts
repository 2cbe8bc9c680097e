import type { Settings } from '@/domain/settings/settings';

export interface ConfirmationRequest {
  title: string;
  message: string;
  /** Labels the destructive choice. */
  confirmLabel: string;
  cancelLabel: string;
}

export interface SystemUi {
  /** Resolves to whether the user chose `confirmLabel`. */
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  shareText(text: string): Promise<void>;
  shareFile(fileUri: string): Promise<void>;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Sets the colour scheme of native dialogs, pickers and system bars. */
  setAppearance(appearance: Settings['appearance']): void;
  /** Sets the colour that shows behind the app during transitions. */
  setRootBackgroundColor(color: string): void;
}
