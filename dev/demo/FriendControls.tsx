import { useState } from 'react';
import { useStore } from 'zustand';

import { KEY_COUNT, writeInvite, writeResult } from '@/game/duels/codes';
import { myStepsIn } from '@/game/duels/myTotal';
import { copyText } from '@/services/messages';
import type { Engine } from '@/stores/engine';
import type { Duel } from '@/types/duel';
import { formatDate } from '@/utils/format';

const MARGINS = { 'They lose': -1500, 'They tie': 0, 'They win': 1500 };

interface FriendControlsProps {
  engine: Engine;
}

export function FriendControls({ engine }: FriendControlsProps) {
  const walker = useStore(engine.store, (state) => state.walker);
  const [code, setCode] = useState('');

  function send(text: string) {
    setCode(text);
    void copyText(text);
  }

  function invite() {
    const key = Math.floor(Math.random() * KEY_COUNT);
    send(writeInvite({ key, startDate: walker.today.date, days: 1, nickname: 'Sample friend' }));
  }

  function finish(duel: Duel, margin: number) {
    const role = duel.role === 'challenger' ? 'opponent' : 'challenger';
    send(writeResult({ ...duel, role, steps: Math.max(0, myStepsIn(duel, walker) + margin) }));
  }

  return (
    <section>
      <h2>A friend</h2>
      <div className="row">
        <button onClick={invite}>Send me an invite</button>
        <output data-testid="friend-code">{code}</output>
      </div>
      {walker.duels
        .filter((duel) => duel.opponentSteps === null && !duel.isRemoved)
        .map((duel) => (
          <div key={duel.id} className="row">
            <span>Ends {formatDate(duel.endDate, walker.today.date)}</span>
            {Object.entries(MARGINS).map(([label, margin]) => (
              <button key={label} onClick={() => finish(duel, margin)}>
                {label}
              </button>
            ))}
          </div>
        ))}
      {code && <p>The code is copied. In the app, open Duels, then Enter code.</p>}
    </section>
  );
}
