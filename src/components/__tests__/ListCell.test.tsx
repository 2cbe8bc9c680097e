import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ListCell } from '../ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 100, height: 100 } } };

function createList(names) {
  return (
    <FlashList data={names} renderItem={({ item }) => <Text>{item}</Text>} CellRendererComponent={ListCell} />
  );
}

describe('ListCell', () => {
  beforeEach(() => jest.useFakeTimers());

  it('forwards a layout event', () => {
    const onLayout = jest.fn();
    render(<ListCell testID="cell" onLayout={onLayout} />);

    screen.getByTestId('cell').props.onLayout(LAYOUT_EVENT);

    expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
  });

  it('drops the layout event of a row that was removed from the list', () => {
    render(createList(['Oia', 'Reine']));
    const { onLayout } = screen.UNSAFE_root.find(
      ({ type, props }) => type === 'View' && props.index === 1,
    ).props;

    screen.rerender(createList(['Oia']));

    expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
  });
});
