import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Field } from '@/components/common/Field';
import { Sheet } from '@/components/common/Sheet';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { chooseNickname } from '@/game/duels/nickname';
import { useAction } from '@/hooks/common/useAction';
import { useEngine } from '@/hooks/common/useEngine';
import { UNNAMED } from '@/hooks/duels/useDuel';
import type { Duel } from '@/types/duel';
import { succeed } from '@/utils/result';

import { describeNicknameProblem } from './duelProblems';

/** A player who has no name yet may stay without one. */
function useName(held: string | null) {
  const [value, onChangeText] = useState(held ?? '');
  const name = held === null && value.trim() === '' ? succeed(null) : chooseNickname(value);
  const error = name.ok ? undefined : describeNicknameProblem(name.problem);
  return [name, { value, onChangeText, error }] as const;
}

interface NamesSheetProps {
  duel: Duel;
  onClose: () => void;
}

export function NamesSheet({ duel, onClose }: NamesSheetProps) {
  const { duels } = useEngine();
  const [mine, myField] = useName(duel.myNick);
  const [theirs, theirField] = useName(duel.opponentNick);
  const saving = useAction(async () => {
    if (!mine.ok || !theirs.ok) return;
    const names = { myNick: mine.value, opponentNick: theirs.value };
    return (await duels.rename(duel.id, names)) ? onClose() : 'refused';
  });

  return (
    <Sheet title={t`Names`} onClose={onClose}>
      <Field label={t`Your nickname`} placeholder={UNNAMED.me} {...myField} />
      <Field label={t`Their nickname`} placeholder={UNNAMED.friend} {...theirField} />
      {saving.outcome === 'refused' && <StorageRefusal />}
      <Button label={t`Save names`} onPress={saving.run} />
    </Sheet>
  );
}
