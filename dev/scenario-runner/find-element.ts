import { sleep, touchShieldSelector, waitForValue } from './waiting';

/** A string matches an equal name, else a name that starts with it, else one that contains it. */
export type NamePattern = string | RegExp;

function getAccessibleName(element: HTMLElement): string {
  const labelId = element.getAttribute('aria-labelledby');
  const label = labelId === null ? null : document.getElementById(labelId);
  const name =
    label?.textContent ??
    element.getAttribute('aria-label') ??
    element.getAttribute('placeholder') ??
    element.innerText;
  return name.replace(/\s+/g, ' ').trim();
}

function isVisible(element: Element): boolean {
  return (
    element.checkVisibility({ visibilityProperty: true }) &&
    element.closest('[aria-hidden="true"], [inert]') === null
  );
}

/** Lists the enabled, visible elements of the topmost modal, or of the page if none is open. */
function listCandidates(selector: string): HTMLElement[] {
  const layer = [...document.querySelectorAll('[aria-modal="true"]')].findLast(isVisible);
  return [...(layer ?? document.body).querySelectorAll(selector)]
    .filter((element) => element instanceof HTMLElement)
    .filter((element) => isVisible(element) && !element.matches('[aria-disabled="true"]'));
}

function filterByName(elements: HTMLElement[], pattern: NamePattern): HTMLElement[] {
  const predicates: ((name: string) => boolean)[] =
    typeof pattern === 'string'
      ? [
          (name) => name === pattern,
          (name) => name.startsWith(pattern),
          (name) => name.includes(pattern),
        ]
      : [(name) => pattern.test(name)];
  const matchLists = predicates.map((isMatch) =>
    elements.filter((element) => isMatch(getAccessibleName(element))),
  );
  return matchLists.find((matches) => matches.length > 0) ?? [];
}

/** Ignores the touch shield, because a scenario's presses are never double taps. */
export function getElementAtPoint(x: number, y: number): Element | null {
  return (
    document.elementsFromPoint(x, y).find((element) => !element.matches(touchShieldSelector)) ??
    null
  );
}

function isUncovered(element: HTMLElement): boolean {
  const { x, y, width, height } = element.getBoundingClientRect();
  return element.contains(getElementAtPoint(x + width / 2, y + height / 2));
}

async function isStationary(element: HTMLElement): Promise<boolean> {
  const bounds = JSON.stringify(element.getBoundingClientRect());
  await sleep(50);
  return element.isConnected && bounds === JSON.stringify(element.getBoundingClientRect());
}

/** Waits for match number `index`, and scrolls it into view if it is off screen or covered. */
export function findElement(
  selector: string,
  pattern: NamePattern,
  index = 0,
): Promise<HTMLElement> {
  return waitForValue(
    async () => {
      const element = filterByName(listCandidates(selector), pattern)[index];
      if (element === undefined || !(await isStationary(element))) return undefined;
      if (!isUncovered(element)) element.scrollIntoView({ block: 'center' });
      return element;
    },
    () => {
      const names = listCandidates(selector).map((element) =>
        getAccessibleName(element).slice(0, 60),
      );
      return `no enabled element matches name "${pattern}" at index ${index}; names: ${JSON.stringify(names)}`;
    },
  );
}
