import { Profiler, type ComponentType } from 'react';

/** The id of each render of a profiled component, in order. A test empties it before it acts. */
export const renderedIds: string[] = [];

/** Wraps `Component` in a Profiler. Call it from a `jest.mock` factory, with `jest.requireActual`. */
export function profileRenders<Props extends object>(
  Component: ComponentType<Props>,
  getId: (props: Props) => string,
) {
  return (props: Props) => (
    <Profiler id={getId(props)} onRender={(id) => renderedIds.push(id)}>
      <Component {...props} />
    </Profiler>
  );
}
