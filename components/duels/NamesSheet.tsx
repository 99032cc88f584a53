import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Sheet } from '@/components/common/Sheet';
import { UNNAMED_FRIEND } from '@/game/duels/duel';
import { readNickname } from '@/game/duels/nickname';
import { useEngine } from '@/hooks/common/useEngine';
import type { Duel } from '@/types/duel';

interface NamesSheetProps {
  duel: Duel;
  onClose: () => void;
}

export function NamesSheet({ duel, onClose }: NamesSheetProps) {
  const { duels } = useEngine();
  const [myText, setMyText] = useState(duel.myNick);
  const [theirText, setTheirText] = useState(duel.opponentNick ?? UNNAMED_FRIEND);
  const mine = readNickname(myText);
  const theirs = readNickname(theirText);

  function save() {
    if (!mine.ok || !theirs.ok) return;
    void duels.rename(duel.id, mine.value, theirs.value);
    onClose();
  }

  return (
    <Sheet title="Names" onClose={onClose}>
      <Field
        label="Your nickname"
        value={myText}
        onChangeText={setMyText}
        error={mine.ok ? undefined : mine.problem}
      />
      <Field
        label="Their nickname"
        value={theirText}
        onChangeText={setTheirText}
        error={theirs.ok ? undefined : theirs.problem}
      />
      <Button label="Save names" onPress={save} />
    </Sheet>
  );
}
