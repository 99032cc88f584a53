import { useEffect, useState } from 'react';

import { Choice } from './Choice';
import { addSteps, type Carried } from './demoActions';
import { controls } from './demoPhone';

export function WalkControls() {
  const [stepsPerSecond, setStepsPerSecond] = useState(0);
  const [steps, setSteps] = useState('600');
  const [carried, setCarried] = useState<Carried>('phone');

  useEffect(() => {
    if (stepsPerSecond === 0) return;
    const timer = setInterval(() => controls.walk(stepsPerSecond), 1000);
    return () => clearInterval(timer);
  }, [stepsPerSecond]);

  return (
    <section>
      <h2>Walk</h2>
      <Choice
        label="Pace"
        options={[
          ['Stand', 0],
          ['Stroll', 1],
          ['Brisk', 2],
          ['Run', 3],
        ]}
        value={stepsPerSecond}
        onChange={setStepsPerSecond}
      />
      <form
        className="row"
        onSubmit={(event) => {
          event.preventDefault();
          addSteps(Number(steps), carried);
        }}
      >
        <label htmlFor="steps">At once</label>
        <input
          id="steps"
          type="number"
          required
          min={1}
          max={100_000}
          value={steps}
          onChange={(event) => setSteps(event.target.value)}
        />
        <button className="main">Add steps</button>
        <button type="button" onClick={() => addSteps(8000, carried)}>
          +8,000
        </button>
      </form>
      <Choice
        label="Seen by"
        options={[
          ['Phone', 'phone'],
          ['Watch', 'watch'],
          ['Both', 'both'],
        ]}
        value={carried}
        onChange={setCarried}
      />
      {carried !== 'phone' && (
        <p>Steps added at once go to Health, and count while its switch in Settings is on.</p>
      )}
    </section>
  );
}
