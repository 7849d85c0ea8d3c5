import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';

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
