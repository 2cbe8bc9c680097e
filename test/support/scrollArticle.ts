import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

const VIEWPORT = { width: 390, height: 800 };
const CONTENT = { width: 390, height: 2400 };

/** Scrolls the open article titled `title` to `fraction` (0–1) of its scroll range. */
export async function scrollArticle(title: string, fraction: number) {
  fireEvent.scroll(screen.getByRole('heading', { name: title }), {
    nativeEvent: {
      contentOffset: { x: 0, y: (CONTENT.height - VIEWPORT.height) * fraction },
      contentSize: CONTENT,
      layoutMeasurement: VIEWPORT,
    },
  });
  await advanceTime();
}
