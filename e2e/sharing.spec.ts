import type { Page } from '@playwright/test';

import {
  createAccount,
  createEmail,
  createTree,
  expect,
  readSignInCode,
  stack,
  test,
  uploadPhoto,
} from './support';
import { findAxeViolations } from './support/accessibility';
import { createPost, SAMPLE_TREE_PHOTO_PATH } from './support/community';
import { createReport } from './support/fieldContent';

async function shareItem(page: Page, targetName: string) {
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('button', { name: targetName }).click();
  return page.getByRole('dialog', { name: 'Share stand-in' });
}

test('Acceptance check 10: the link of a shared tree opens Tree Detail', async ({ openPhone }) => {
  const account = await createAccount();
  const tree = await createTree(account);
  const sender = await openPhone({ account, path: `/t/${tree.id}` });
  const message = await shareItem(sender.page, 'Other apps');
  await expect(message.getByRole('img', { name: 'Shared card' })).toBeVisible();
  await expect(message).toContainText('English oak');
  const recipient = await openPhone();

  await recipient.openLink(await message.getByRole('link').innerText());

  await expect(recipient.page.getByRole('heading', { name: 'English oak' })).toBeVisible();
  await expect(recipient.page).toHaveURL(`/t/${tree.id}`);
});

test('the Instagram story card is 1080 x 1920', async ({ openPhone }) => {
  const post = await createPost(await createAccount());
  const { page } = await openPhone({ path: `/n/${post.id}` });

  const card = (await shareItem(page, 'Instagram story')).getByRole('img');

  await expect(card).toHaveJSProperty('naturalWidth', 1080);
  await expect(card).toHaveJSProperty('naturalHeight', 1920);
});

test('the card shows the photo even when it is shared at once', async ({ openPhone }) => {
  const author = await createAccount();
  const photoKey = await uploadPhoto(author, SAMPLE_TREE_PHOTO_PATH);
  const { page } = await openPhone({ path: `/n/${(await createPost(author, { photoKey })).id}` });

  const card = (await shareItem(page, 'Picture only')).getByRole('img');

  const [red = 0, green = 0] = await card.evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context?.drawImage(image, 440, 500, 200, 200, 0, 0, 1, 1);
    return Array.from(context?.getImageData(0, 0, 1, 1).data ?? []);
  });
  // The cherry's crown is pink, and an empty frame is pale green.
  expect(red - green).toBeGreaterThan(30);
});

test('a shared report has its note and not its author', async ({ openPhone }) => {
  const account = await createAccount({ displayName: 'Secret Reporter' });
  const report = await createReport(account);
  const { page } = await openPhone({ account, path: `/r/${report.id}` });

  const message = await shareItem(page, 'WhatsApp');

  await expect(message).toContainText(report.note);
  await expect(message).not.toContainText('Secret Reporter');
});

test('a link that launches the app has the tabs behind it', async ({ openPhone }) => {
  const post = await createPost(await createAccount());
  const { page } = await openPhone({ path: `/n/${post.id}` });
  await expect(page.getByText(post.text)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('a link in the background replaces the item that was open', async ({ openPhone }) => {
  const author = await createAccount();
  const [openPost, linkedPost] = [await createPost(author), await createPost(author)];
  const { page, openLink, setDeviceState } = await openPhone({ path: `/n/${openPost.id}` });
  await expect(page.getByText(openPost.text)).toBeVisible();
  await setDeviceState({ isForeground: false });

  await openLink(`treeward://n/${linkedPost.id}`);
  await setDeviceState({ isForeground: true });

  await expect(page.getByText(linkedPost.text)).toBeVisible();
});

test('a link opened before sign-in resumes after onboarding', async ({ openPhone }) => {
  const report = await createReport(await createAccount());
  const email = createEmail();
  const { page } = await openPhone({ account: null, path: `/r/${report.id}` });

  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Six-digit code' }).fill(await readSignInCode(email));
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill('Kim');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Skip for now' }).click();

  await expect(page.getByText(report.note)).toBeVisible();
});

test('the link of a deleted tree says so', async ({ openPhone }) => {
  const creator = await createAccount();
  const tree = await createTree(creator);
  await creator.api.delete(`/trees/${tree.id}`);

  const { page } = await openPhone({ path: `/t/${tree.id}` });

  await expect(page.getByText('This tree has been deleted.')).toBeVisible();
});

test('without the app, a link shows an accessible page with the note as text', async ({ page }) => {
  const note = '<script>alert(1)</script> "><img src=x>';
  const report = await createReport(await createAccount(), { note });

  await page.goto(`${stack.apiUrl}/r/${report.id}`);

  await expect(page.getByText(note)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Illegal dumping' })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expect(page.getByRole('link', { name: 'Open in app' })).toHaveAttribute(
    'href',
    `treeward://r/${report.id}`,
  );
  expect(await findAxeViolations(page)).toEqual([]);
});
