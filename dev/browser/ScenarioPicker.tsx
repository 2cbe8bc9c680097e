import type { ReactElement } from 'react';

import { type ScenarioName, SCENARIOS } from '../scenarios';

interface ScenarioPickerProps {
  scenario: ScenarioName | null;
  launchQuery: URLSearchParams;
}

export function ScenarioPicker({ scenario, launchQuery }: ScenarioPickerProps): ReactElement {
  function launchScenario(scenarioName: string): void {
    const query = new URLSearchParams(launchQuery);
    if (scenarioName) query.set('scenario', scenarioName);
    else query.delete('scenario');
    window.location.assign(`/?${query}`);
  }

  return (
    <section>
      <h2>Scenario</h2>
      <select
        aria-label="Scenario"
        value={scenario ?? ''}
        onChange={(event) => launchScenario(event.target.value)}
      >
        <option value="">none</option>
        {Object.keys(SCENARIOS).map((scenarioName) => (
          <option key={scenarioName}>{scenarioName}</option>
        ))}
      </select>
      <p>{scenario ? SCENARIOS[scenario].description : 'What you save stays in this browser'}.</p>
    </section>
  );
}
