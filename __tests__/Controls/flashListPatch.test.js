import { FlashList } from '@shopify/flash-list';
import { renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

const renderRow = ({ item }) => <Text>{item}</Text>;
const createList = data => <FlashList data={data} renderItem={renderRow} />;

const findLayoutHandler = element =>
  element.props.onLayout ?? findLayoutHandler(element.parent);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a layout event for a row that has left the list is ignored', async () => {
  await renderAsync(createList(['first', 'second']));
  const handleLayout = findLayoutHandler(screen.getByText('second'));

  await screen.rerenderAsync(createList(['first']));

  expect(() =>
    handleLayout({ nativeEvent: { layout: { width: 400, height: 100 } } }),
  ).not.toThrow();
});
