import type { Page } from '@playwright/test';

import { createEmail, expect, readSignInCode } from '../support';
import { defineScene } from '../support/scenes';

type SceneContext = Parameters<Parameters<typeof defineScene>[1]>[0];

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function openCodeStep({ openPhone, t }: SceneContext, device = {}) {
  const { page } = await openPhone({ account: null, device });
  const email = createEmail();
  await page.getByRole('textbox').fill(email);
  await pressButton(page, t('onboarding:email.submit'));
  const codeField = page.getByRole('textbox', { name: t('onboarding:code.label') });
  await expect(codeField).toBeVisible();
  return { page, email, codeField };
}

async function openProfileStep(context: SceneContext, device = {}) {
  const { page, email, codeField } = await openCodeStep(context, device);
  await codeField.fill(await readSignInCode(email));
  await pressButton(page, context.t('continue'));
  await page.getByRole('textbox', { name: context.t('onboarding:profile.nameLabel') }).fill('Maya');
  return { page };
}

async function openHomeAreaStep(context: SceneContext, device = {}) {
  const { page } = await openProfileStep(context, device);
  await pressButton(page, context.t('continue'));
  await expect(page.getByText(context.t('onboarding:homeArea.reason'))).toBeVisible();
  return { page };
}

defineScene('onboarding/email', ({ openPhone }) => openPhone({ account: null }));

defineScene('onboarding/email-offline', async ({ openPhone, t }) => {
  const { page } = await openPhone({ account: null, device: { connectionType: 'offline' } });
  await page.getByRole('textbox').fill('maya@example.org');
  await pressButton(page, t('onboarding:email.submit'));
  await expect(page.getByRole('alert')).toBeVisible();
  return { page };
});

defineScene('onboarding/code', async (context) => {
  const { page, codeField } = await openCodeStep(context);
  await codeField.fill('4827');
  return { page };
});

defineScene('onboarding/profile', (context) => openProfileStep(context));

defineScene('onboarding/home-area', (context) => openHomeAreaStep(context));

defineScene('onboarding/home-area-denied', async (context) => {
  const { page } = await openHomeAreaStep(context, { locationPermission: 'denied' });
  await pressButton(page, context.t('onboarding:homeArea.useLocation'));
  await expect(page.getByText(context.t('onboarding:homeArea.denied'))).toBeVisible();
  return { page };
});

defineScene('onboarding/city', async (context) => {
  const { page } = await openHomeAreaStep(context);
  await pressButton(page, context.t('onboarding:homeArea.useLocation'));
  await expect(page.getByRole('radio').first()).toBeVisible();
  return { page };
});
