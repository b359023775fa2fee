import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';

/** Waits until the button is enabled, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name, disabled: false });
  // The handler's promise is not awaited: it can depend on a dialog that the test answers next.
  await act(async () => void fireEvent.press(button));
}

export async function pressDialogButton(dialogTitle: string, name: string): Promise<void> {
  const dialog = within(await screen.findByLabelText(dialogTitle));
  await act(async () => void fireEvent.press(dialog.getByRole('button', { name })));
}

/** The iOS action sheet is native, so Jest has none. */
export function mockActionSheet(): void {
  if (Platform.OS !== 'ios') return;
  jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation(() => {});
}

/** The Android action sheet ignores a press while it animates, and acts once it has closed. */
async function pressUntilRemoved(name: string): Promise<void> {
  await screen.findByRole('button', { name });
  await waitFor(() => {
    const button = screen.queryByRole('button', { name });
    if (button) fireEvent.press(button);
    expect(button === null).toBe(true);
  });
}

export async function chooseMenuAction(label: string): Promise<void> {
  if (Platform.OS !== 'ios') return pressUntilRemoved(label);
  const [menu, selectIndex] = jest.mocked(ActionSheetIOS.showActionSheetWithOptions).mock.lastCall!;
  expect(menu.options).toContain(label);
  await act(async () => selectIndex(menu.options.indexOf(label)));
}
