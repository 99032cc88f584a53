import { useTapShield } from '@/hooks/common/useTapShield';

import { ShieldStrip } from './ShieldStrip';

/** Takes the second half of a double tap. It goes last in the app, and last in every modal. */
export function TapShield() {
  const tap = useTapShield();
  return tap && <ShieldStrip key={tap.id} y={tap.y} />;
}
