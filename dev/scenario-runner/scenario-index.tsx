import type { ReactElement } from 'react';

export function ScenarioIndex({ names }: { names: string[] }): ReactElement {
  return (
    <main style={{ overflow: 'auto', flex: 1, padding: 24, font: '17px/2 system-ui' }}>
      <h1>Scenarios</h1>
      <ul style={{ columnWidth: 320 }}>
        {[...names].sort().map((name, index) => (
          <li key={index}>
            <a href={`?scenario=${name}`}>{name}</a>
          </li>
        ))}
      </ul>
    </main>
  );
}
