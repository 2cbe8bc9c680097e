import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useDependencies } from '@/state/AppContext';

/** Asks the Android launcher to add the widget. */
export function PinWidgetButton(): ReactElement {
  const { widgetService } = useDependencies();
  const [isSupported, setIsSupported] = useState(true);

  async function handlePress(): Promise<void> {
    setIsSupported(await widgetService.requestPinning().catch(() => false));
  }

  return isSupported ? (
    <Button label="Add to Home Screen" icon="add" onPress={handlePress} />
  ) : (
    <Notice
      icon="information-circle-outline"
      message="Your Home Screen doesn’t let apps add widgets. You can add it yourself, as below."
    />
  );
}
