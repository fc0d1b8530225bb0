import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { RecyclingList } from '@/components/ui/flashList';

jest.unmock('@shopify/flash-list');

const list = (names) => <RecyclingList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;

test('a row whose size is reported after the list has shrunk is ignored', () => {
  render(list(['Ruth', 'Mei']));
  let cell = screen.getByText('Mei');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  screen.rerender(list(['Ruth']));
  expect(() => onLayout({ nativeEvent: { layout: { x: 0, y: 60, width: 390, height: 60 } } })).not.toThrow();
});
