import type { PropsWithChildren, ReactElement } from 'react';

import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';
import { StackHeader } from './StackHeader';

interface StackScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
}

/** A pushed screen that is a header above a scrolling column of cards. */
export function StackScreen({ title, subtitle, children }: StackScreenProps): ReactElement {
  return (
    <Screen>
      <StackHeader title={title} subtitle={subtitle} />
      <ScreenScrollView>{children}</ScreenScrollView>
    </Screen>
  );
}
