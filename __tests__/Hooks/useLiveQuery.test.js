import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { createListeners } from '../../dev/fakes/createListeners';
import { AppContext } from '../../src/Context/AppContext';
import useLiveQuery from '../../src/Hooks/useLiveQuery';

const renderQuery = async () => {
  const changes = createListeners();
  const focusEvents = createListeners();
  const app = {
    controllers: { changes: { addListener: changes.add } },
  };
  const navigation = {
    isFocused: jest.fn(() => true),
    addListener: (_, listener) => focusEvents.add(listener),
  };
  let queryCount = 0;
  const load = jest.fn(async () => ++queryCount);
  const wrapper = ({ children }) => (
    <AppContext value={app}>
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </AppContext>
  );
  const { result, unmount } = renderHook(() => useLiveQuery(load), { wrapper });
  await act(async () => {});
  return { result, unmount, load, changes, focusEvents, navigation };
};

test('a burst of writes causes one query and one more after it', async () => {
  const { result, changes } = await renderQuery();

  await act(async () => Array.from({ length: 50 }, () => changes.emit()));

  expect(result.current.data).toBe(3);
});

test('writes to an unfocused screen cause one query, on focus', async () => {
  const { result, changes, focusEvents, navigation } = await renderQuery();
  navigation.isFocused.mockReturnValue(false);
  await act(async () => [changes.emit(), changes.emit()]);
  expect(result.current.data).toBe(1);

  navigation.isFocused.mockReturnValue(true);
  await act(async () => focusEvents.emit());

  expect(result.current.data).toBe(2);
});

test('a failed query keeps the previous data', async () => {
  const { result, load, changes } = await renderQuery();
  const error = new Error('disk I/O error');
  load.mockRejectedValueOnce(error);

  await act(async () => changes.emit());

  expect(result.current).toMatchObject({ data: 1, error });
});

test('a write causes no query after unmounting', async () => {
  const { load, changes, unmount } = await renderQuery();

  unmount();
  changes.emit();

  expect(load).toHaveBeenCalledTimes(1);
});

test('an equal result keeps the identity of the data', async () => {
  const { result, load, changes } = await renderQuery();
  load.mockImplementation(async () => [{ id: 'a' }]);
  await act(async () => changes.emit());
  const { data } = result.current;

  await act(async () => changes.emit());

  expect(result.current.data).toBe(data);
});
