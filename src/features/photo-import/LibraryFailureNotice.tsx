import type { ReactElement } from 'react';

import { useDependencies } from '@/state/AppContext';

import { HeaderNotice } from '../gallery/HeaderNotice';

export function LibraryFailureNotice(): ReactElement {
  const { systemUi } = useDependencies();
  return (
    <HeaderNotice
      title="Couldn’t get your photos"
      message="Check that photo access is allowed and that your phone has free storage. Photos kept in the cloud need a connection."
      action={{ label: 'Open Settings', onPress: systemUi.openAppSettings }}
    />
  );
}
