import type { Page } from '@playwright/test';
import type Axe from 'axe-core';

declare const axe: typeof Axe;

const minContrastRatio = 7;
const minTargetSize = 48;

/** Screens below the current one, and the screen behind a sheet or dialog. */
const hiddenSelector = '[aria-hidden="true"]';
// react-native-web sets `dir` on every outermost Text.
const textSelector = '[dir]';
const controlSelector = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch']
  .map((role) => `[role="${role}"]`)
  .concat('button', 'input:not([hidden])', 'textarea')
  .join(', ');

/** Call it once per page load, before the checks that use axe-core. */
export async function installAxe(page: Page): Promise<void> {
  await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  await page.evaluate((expected) => {
    const options = { contrastRatio: { normal: { expected }, large: { expected } } };
    axe.configure({ checks: [{ id: 'color-contrast', options }] });
  }, minContrastRatio);
}

function runAxe(page: Page, runOnly: Axe.RunOnly): Promise<string[]> {
  return page.evaluate(
    async ([exclude, runOnly]) => {
      const { violations } = await axe.run(
        { include: '#root', exclude },
        { runOnly, resultTypes: ['violations'], selectors: false, preload: false },
      );
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      );
    },
    [hiddenSelector, runOnly] as const,
  );
}

export function findLabelAndRoleViolations(page: Page): Promise<string[]> {
  const values = ['cat.aria', 'cat.name-role-value', 'cat.forms', 'cat.text-alternatives'];
  return runAxe(page, { type: 'tag', values });
}

export function findLowContrastText(page: Page): Promise<string[]> {
  return runAxe(page, { type: 'rule', values: ['color-contrast'] });
}

export function findSmallTargets(page: Page): Promise<string[]> {
  return page.evaluate(
    ([selector, hiddenSelector, minSize]) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((control) => control.checkVisibility() && !control.closest(hiddenSelector))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => `${control.ariaLabel}: ${control.offsetWidth} x ${control.offsetHeight}`),
    [controlSelector, hiddenSelector, minTargetSize] as const,
  );
}

/** Lists text and controls that an ancestor clips at a side, unless that ancestor scrolls sideways. */
export function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page.evaluate(
    ([selector, hiddenSelector]) => {
      function isClipped(element: Element): boolean {
        const { left, right } = element.getBoundingClientRect();
        for (let parent = element.parentElement; parent; parent = parent.parentElement) {
          const { overflowX } = getComputedStyle(parent);
          if (overflowX === 'auto' || overflowX === 'scroll') return false;
          const bounds = parent.getBoundingClientRect();
          const isOutside = left < bounds.left - 1 || right > bounds.right + 1;
          if (overflowX === 'hidden' && isOutside) return true;
        }
        return false;
      }
      return [...document.querySelectorAll(selector)]
        .filter((element) => element.checkVisibility() && !element.closest(hiddenSelector))
        .filter(isClipped)
        .map((element) => element.ariaLabel ?? element.textContent);
    },
    [`${textSelector}, ${controlSelector}`, hiddenSelector] as const,
  );
}
