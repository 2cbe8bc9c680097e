import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { CurveLayer } from '../CurveLayer';

describe('CurveLayer', () => {
  it('offsets the padding of the chart library, so that a diagonal joins the corners of the plot', () => {
    const rows = [
      { x: 0, value: 100 },
      { x: 200, value: 0 },
    ];

    render(<CurveLayer size={{ width: 200, height: 100 }} rows={rows} series={[{ yKey: 'value' }]} />);

    const { left, top } = StyleSheet.flatten(screen.root.props.style);
    const [startX, startY, endX, endY] = screen
      .UNSAFE_getByType(Path)
      .props.d.match(/[\d.]+/g)
      .map(Number);
    expect([left + startX, top + startY, left + endX, top + endY]).toEqual([0, 0, 200, 100]);
  });
});
