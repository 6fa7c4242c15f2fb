import { findElement, getElementAtPoint, type NamePattern } from './find-element';
import { sleep } from './waiting';

/** Fractions of an element's width and height, from its top left corner. */
export type RelativePoint = readonly [x: number, y: number];

/** Each function waits for its element. `index` chooses among several matches. */
export interface Driver {
  press(name: NamePattern, index?: number): Promise<void>;
  /** Replaces the text of a field. */
  type(label: NamePattern, text: string, index?: number): Promise<void>;
  /** Drags through `points`. A single point is a tap at that position. */
  draw(label: NamePattern, points: readonly RelativePoint[]): Promise<void>;
  /** Scrolls the text into view if it is off screen. */
  waitForText(text: NamePattern): Promise<void>;
  /** Scrolls the text to the top of its scroll view. */
  scrollToText(text: NamePattern): Promise<void>;
}

const controlRoles = ['button', 'tab', 'link', 'radio', 'checkbox', 'switch', 'menuitem', 'option'];
const controlSelector = [
  ...controlRoles.map((role) => `[role="${role}"]`),
  'button, a, input[type="checkbox"], [aria-label][tabindex="0"]:not(input, textarea)',
].join(', ');
// react-native-web sets `dir` on every outermost Text.
const textSelector = '[dir]:not(input, textarea)';
const frameDurationMs = 20;

function getEventInit(element: Element, [x, y]: RelativePoint): PointerEventInit {
  const bounds = element.getBoundingClientRect();
  return {
    bubbles: true,
    cancelable: true,
    view: window,
    clientX: bounds.x + x * bounds.width,
    clientY: bounds.y + y * bounds.height,
    // The mouse's id is the only one that `setPointerCapture` accepts from a synthetic event.
    pointerId: 1,
    pointerType: 'mouse',
    isPrimary: true,
  };
}

/** Gesture Handler listens to pointer events, and the responder system to mouse events. */
async function dispatchPointer(
  target: Element,
  phase: 'down' | 'move' | 'up',
  init: PointerEventInit,
): Promise<void> {
  const initWithButtons = { ...init, buttons: phase === 'up' ? 0 : 1 };
  target.dispatchEvent(new PointerEvent(`pointer${phase}`, initWithButtons));
  target.dispatchEvent(new MouseEvent(`mouse${phase}`, initWithButtons));
  await sleep(frameDurationMs);
}

async function dragPointer(element: Element, points: readonly RelativePoint[]): Promise<void> {
  const [start, ...moves] = points.map((point) => getEventInit(element, point));
  if (start === undefined) throw new Error('points is empty');
  const hitElement = getElementAtPoint(start.clientX ?? 0, start.clientY ?? 0);
  const target = hitElement !== null && element.contains(hitElement) ? hitElement : element;
  await dispatchPointer(target, 'down', start);
  for (const move of moves) await dispatchPointer(target, 'move', move);
  await dispatchPointer(target, 'up', moves.at(-1) ?? start);
  if (moves.length === 0) element.dispatchEvent(new MouseEvent('click', start));
  await sleep(frameDurationMs);
}

export const driver: Driver = {
  async press(name, index) {
    await dragPointer(await findElement(controlSelector, name, index), [[0.5, 0.5]]);
  },
  async type(label, text, index) {
    const field = await findElement('input, textarea', label, index);
    field.focus();
    // React ignores an input event if `value` was assigned through the element's own setter.
    Reflect.set(Object.getPrototypeOf(field), 'value', text, field);
    field.dispatchEvent(new Event('input', { bubbles: true }));
    await sleep(frameDurationMs);
  },
  async draw(label, points) {
    await dragPointer(await findElement('[aria-label]', label), points);
  },
  async waitForText(text) {
    await findElement(textSelector, text);
  },
  async scrollToText(text) {
    const element = await findElement(textSelector, text);
    element.style.scrollMarginTop = '16px';
    element.scrollIntoView({ block: 'start' });
  },
};
