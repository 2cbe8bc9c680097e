import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigateBack';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';

interface NotFoundScreenProps {
  title?: string;
  message?: string;
}

export function NotFoundScreen({
  title = 'Nothing here',
  message = 'This link doesn’t lead to anything in Longlight.',
}: NotFoundScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <EmptyState icon="trail-sign-outline" title={title} message={message}>
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}
