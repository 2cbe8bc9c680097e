import { createStore, type StoreApi } from 'zustand';

import type { Settings } from '@/domain/settings/settings';
import type { SystemUi } from '@/services/system-ui/SystemUi';

export interface SystemDialog {
  title: string;
  message: string;
  buttons: { label: string; onPress(): void }[];
}

/** Records each call. `SystemDialogHost` draws the dialog, in the browser and in tests. */
export interface SystemUiStandIn extends SystemUi {
  dialogStore: StoreApi<{ dialog: SystemDialog | null }>;
  sharedTexts: string[];
  sharedFileUris: string[];
  openedUrls: string[];
  settingsOpenCount: number;
  appearance: Settings['appearance'] | null;
  rootBackgroundColor: string | null;
  /** Resolves to the label of the pressed button. */
  showDialog(title: string, message: string, buttonLabels?: string[]): Promise<string>;
}

export function createSystemUiStandIn(): SystemUiStandIn {
  const standIn: SystemUiStandIn = {
    dialogStore: createStore<{ dialog: SystemDialog | null }>(() => ({ dialog: null })),
    sharedTexts: [],
    sharedFileUris: [],
    openedUrls: [],
    settingsOpenCount: 0,
    appearance: null,
    rootBackgroundColor: null,

    showDialog: (title, message, buttonLabels = ['OK']) =>
      new Promise((resolve) => {
        const buttons = buttonLabels.map((label) => ({
          label,
          onPress(): void {
            standIn.dialogStore.setState({ dialog: null });
            resolve(label);
          },
        }));
        standIn.dialogStore.setState({ dialog: { title, message, buttons } });
      }),
    async requestConfirmation({ title, message, cancelLabel, confirmLabel }) {
      return (await standIn.showDialog(title, message, [cancelLabel, confirmLabel])) === confirmLabel;
    },
    async shareText(text) {
      standIn.sharedTexts.push(text);
      await standIn.showDialog('Share sheet', text);
    },
    async shareFile(fileUri) {
      standIn.sharedFileUris.push(fileUri);
      await standIn.showDialog('Share sheet', 'A phone offers the file to its other apps here.');
    },
    async openAppSettings() {
      standIn.settingsOpenCount++;
      await standIn.showDialog('System settings', 'A phone opens its settings for Longlight here.');
    },
    async openUrl(url) {
      standIn.openedUrls.push(url);
      await standIn.showDialog('Browser', `A phone opens ${url} here.`);
    },
    setAppearance(appearance) {
      standIn.appearance = appearance;
    },
    setRootBackgroundColor(color) {
      standIn.rootBackgroundColor = color;
    },
  };
  return standIn;
}
