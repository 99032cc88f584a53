import { useStore } from 'zustand';

import { DAY, HOUR } from '@/game/time/calendar';
import { formatInstant } from '@/utils/formatTime';

import { Choice } from './Choice';
import { FriendControls } from './FriendControls';
import { WalkControls } from './WalkControls';
import {
  closeApp,
  loadWalker,
  openApp,
  restart,
  skip,
  skipToTomorrow,
  useRunningApp,
  wake,
  walkToNextLevel,
} from './demoActions';
import { controls, phone, phoneState } from './demoPhone';
import { Widgets } from './widgets/Widgets';

const MODEL_NOTES = {
  iphone: 'It remembers 7 days.',
  android: 'It records 10 days.',
  'android-basic': 'It has only a counter.',
};

export function Panel() {
  const { engine } = useRunningApp();
  const isOpen = engine !== null;
  const state = useStore(phoneState);
  return (
    <aside className="panel" aria-label="The simulated phone">
      <header>
        <h1>Cairnstep</h1>
        <p>This is the real app. These controls play the phone that it runs on.</p>
      </header>
      <WalkControls />
      <section>
        <h2>Phone</h2>
        <Choice
          label="Model"
          options={[
            ['iPhone', 'iphone'],
            ['Android', 'android'],
            ['Basic Android', 'android-basic'],
          ]}
          value={state.model}
          onChange={(model) => model !== state.model && loadWalker(null, model)}
        />
        <p>{MODEL_NOTES[state.model]} Another model starts as a new install.</p>
        <div className="row">
          <span>App</span>
          <button onClick={isOpen ? closeApp : openApp}>
            {isOpen ? 'Close the app' : 'Reopen the app'}
          </button>
          <button onClick={wake}>Background sync</button>
          {engine && <button onClick={() => walkToNextLevel(engine)}>Next level</button>}
        </div>
        <div className="row">
          <span>Power</span>
          <button onClick={restart}>Restart the phone</button>
        </div>
        <div className="row">
          <span>Clock</span>
          <button onClick={() => skip(HOUR)}>Skip an hour</button>
          <button onClick={skipToTomorrow}>Skip to tomorrow</button>
          <button onClick={() => skip(12 * DAY)}>Skip 12 days</button>
        </div>
        <Choice
          label="Motion"
          options={[
            ['Granted', 'granted'],
            ['Denied', 'denied'],
            ['No sensor', 'unavailable'],
          ]}
          value={state.motion}
          onChange={controls.setMotion}
        />
        <Choice
          label="Health"
          options={[
            ['Not asked', 'askable'],
            ['Granted', 'granted'],
            ['Denied', 'denied'],
            ['None', 'unavailable'],
          ]}
          value={state.health}
          onChange={controls.setHealth}
        />
        <Choice
          label="Notifications"
          options={[
            ['Granted', 'granted'],
            ['Not asked', 'askable'],
            ['Denied', 'denied'],
          ]}
          value={state.notifications}
          onChange={controls.setNotifications}
        />
        <Choice
          label="Ads"
          options={[
            ['Play', 'completed'],
            ['Fail', 'failed'],
            ['Offline', 'offline'],
          ]}
          value={state.ads}
          onChange={controls.setAds}
        />
        <Choice
          label="Storage"
          options={[
            ['Works', null],
            ['Reads fail', 'read'],
            ['Writes fail', 'write'],
          ]}
          value={state.storageFault}
          onChange={controls.failStorage}
        />
        {state.reminders.length > 0 && (
          <p>
            Reminders:{' '}
            {state.reminders.map((time) => formatInstant(time, phone.clock.zone())).join(' · ')}
          </p>
        )}
      </section>
      <section>
        <h2>Sample walkers</h2>
        <div className="row">
          <button onClick={() => loadWalker(null, state.model)}>New install</button>
          <button onClick={() => loadWalker(0)}>First day</button>
          <button onClick={() => loadWalker(5)}>Mid-climb</button>
          <button onClick={() => loadWalker(21)}>Three weeks</button>
          <button onClick={() => loadWalker(730)}>Two years</button>
        </div>
        <p>Each replaces what is on the phone now. The samples have iPhones.</p>
      </section>
      <Widgets />
      {engine && <FriendControls engine={engine} />}
    </aside>
  );
}
