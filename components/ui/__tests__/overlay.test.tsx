import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Dialog } from '../dialog';
import { OverlayWindow } from '../overlay-window';
import { Sheet } from '../sheet';

const modals = () => screen.container.queryAll(({ type }) => type === 'Modal');

test('Android’s back button closes a sheet', async () => {
  const onClose = jest.fn();
  await render(<Sheet title="Options" onClose={onClose} />, { wrapper: NavigationContainer });

  await fireEvent(modals()[0], 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  ['a long drag down closes a sheet', { translationY: 150 }, 1],
  ['a flick down closes a sheet', { translationY: 30, velocityY: 1500 }, 1],
  ['a short drag leaves a sheet open', { translationY: 30 }, 0],
])('%s', async (_, drag, closings) => {
  const onClose = jest.fn();
  await render(<Sheet title="Options" onClose={onClose} />, { wrapper: NavigationContainer });

  await act(() => fireGestureHandler(getByGestureTestId('sheet-drag'), [drag]));

  expect(onClose).toHaveBeenCalledTimes(closings);
});

test('a dialog takes over the modal of the sheet that led to it', async () => {
  const wrapper = ({ children }) => (
    <NavigationContainer>
      <OverlayWindow>{children}</OverlayWindow>
    </NavigationContainer>
  );
  await render(<Sheet title="Options" />, { wrapper });
  const [sheetModal] = modals();

  await screen.rerender(<Dialog title="Sure?" confirm={{ label: 'Yes' }} closeLabel="No" />);

  expect(modals().map((modal) => modal === sheetModal)).toEqual([true]);
});
