import { useAppState } from '@/hooks/common/useEngine';

import { Feedback } from './Feedback';

/** For screens other than Home on which the walker changes things. */
export function UnsavedWarning() {
  const isUnsaved = useAppState(
    ({ writeFailed, readProblem }) => writeFailed || readProblem !== null,
  );
  return (
    <Feedback
      centred
      text={isUnsaved && 'Changes aren’t being saved to this phone. Home says why.'}
    />
  );
}
