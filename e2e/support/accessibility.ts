import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE_PX = 44;
const CONTROL_SELECTOR = [
  'button, input, textarea, a[href]',
  ...['button', 'link', 'tab', 'switch', 'checkbox', 'radio', 'slider'].map(
    (role) => `[role=${role}]`,
  ),
].join();

/** Returns one line for each element with a serious or critical axe violation. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // A phone has no page title and scrolls by touch or screen reader, not by keyboard focus.
    .disableRules(['document-title', 'scrollable-region-focusable'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

/** Returns one line for each control that is narrower or lower than 44 px. */
export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minimumSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minimumSize)
        .map(
          ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
            `target-size: "${ariaLabel ?? textContent}" is ${offsetWidth} x ${offsetHeight}`,
        ),
    MIN_TARGET_SIZE_PX,
  );
}
