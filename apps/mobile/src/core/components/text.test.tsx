import { render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';

import { Panel } from './panel';
import { Text } from './text';

it('limits the font scale of a text on a panel', () => {
  render(
    <Panel isOpaque>
      <Text>Camp</Text>
    </Panel>
  );

  expect(screen.getByText('Camp')).toHaveProp('maxFontSizeMultiplier', 1.3);
});

it.each([
  [1.3, 34],
  [2, undefined],
])(
  'at font scale %d gives a title the line height %s',
  (fontScale, expected) => {
    jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

    render(<Text variant="title">Camp</Text>);

    const style = StyleSheet.flatten(screen.getByText('Camp').props.style);
    expect(style.lineHeight).toBe(expected);
  }
);
