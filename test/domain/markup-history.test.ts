import {
  addShape,
  clearMarkup,
  createMarkupHistory,
  getCurrentMarkup,
  isSameMarkup,
  undoEdit,
} from '../../src/domain/markup-history';
import type { MarkupShape } from '../../src/domain/records/markup';

const dot: MarkupShape = { tool: 'pen', color: 'red', points: [{ x: 1, y: 1 }] };
const label: MarkupShape = { tool: 'text', color: 'white', position: { x: 5, y: 5 }, text: 'Gap' };

it('undoes stored markup one shape at a time', () => {
  expect(getCurrentMarkup(undoEdit(createMarkupHistory([dot, label])))).toEqual([dot]);
});

it('clears every shape', () => {
  expect(getCurrentMarkup(clearMarkup(createMarkupHistory([dot, label])))).toEqual([]);
});

it('restores every shape when a clear is undone', () => {
  const history = undoEdit(clearMarkup(createMarkupHistory([dot, label])));

  expect(getCurrentMarkup(history)).toEqual([dot, label]);
});

it('is unchanged after a new shape is undone', () => {
  const history = undoEdit(addShape(createMarkupHistory([dot]), label));

  expect(isSameMarkup(getCurrentMarkup(history), [dot])).toBe(true);
});

it('is changed after a stored shape is replaced', () => {
  const history = addShape(undoEdit(createMarkupHistory([dot])), label);

  expect(isSameMarkup(getCurrentMarkup(history), [dot])).toBe(false);
});
