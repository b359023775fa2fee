import { createOverlayStore, type FeedbackMessage } from './overlayStore';

function showMessages(...messages: Omit<FeedbackMessage, 'id'>[]) {
  const store = createOverlayStore();
  messages.forEach(store.showMessage);
  return store.getState().messages.map((message) => message.text);
}

it('replaces an error with the next error', () => {
  expect(showMessages({ kind: 'error', text: 'First' }, { kind: 'error', text: 'Second' })).toEqual(
    ['Second'],
  );
});

it('keeps an error when a success follows', () => {
  expect(
    showMessages({ kind: 'error', text: 'Failed' }, { kind: 'success', text: 'Saved' }),
  ).toEqual(['Failed', 'Saved']);
});

it('shows a repeated message once', () => {
  expect(
    showMessages({ kind: 'success', text: 'Copied' }, { kind: 'success', text: 'Copied' }),
  ).toEqual(['Copied']);
});

it('declines an open confirmation when another one replaces it', async () => {
  const store = createOverlayStore();
  const firstAnswer = store.requestConfirmation({ title: 'Delete?', confirmLabel: 'Delete' });
  const secondAnswer = store.requestConfirmation({ title: 'Discard?', confirmLabel: 'Discard' });
  store.answerConfirmation(true);
  expect(await Promise.all([firstAnswer, secondAnswer])).toEqual([false, true]);
});
