import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { SheetLayer } from '../SheetLayer';
import { SheetProvider } from '../SheetProvider';

// As in the library, the provider renders the open sheets after its children.
let mockSheets;
jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetModalProvider: ({ children }) => (
    <>
      {children}
      {mockSheets}
    </>
  ),
}));

function createApp(sheetTitles) {
  mockSheets = sheetTitles.map((title) => (
    <SheetLayer key={title}>
      <Text>{title}</Text>
    </SheetLayer>
  ));
  return (
    <SheetProvider>
      <Text>Screen</Text>
    </SheetProvider>
  );
}

function listAccessibleTexts() {
  return screen.getAllByText(/./).map(({ props }) => props.children);
}

describe('sheet layers', () => {
  it('expose only the top sheet to a screen reader', () => {
    render(createApp(['Form', 'Calculator']));

    expect(listAccessibleTexts()).toEqual(['Calculator']);
  });

  it('expose the lower sheet after the top sheet has closed', () => {
    render(createApp(['Form', 'Calculator']));

    screen.rerender(createApp(['Form']));

    expect(listAccessibleTexts()).toEqual(['Form']);
  });

  it('expose the screen after the last sheet has closed', () => {
    render(createApp(['Form']));

    screen.rerender(createApp([]));

    expect(listAccessibleTexts()).toEqual(['Screen']);
  });
});
