import { t } from '@lingui/core/macro';

import { useAppState } from '@/hooks/common/useEngine';
import { isStorageFailing } from '@/stores/state';

import { Feedback } from './Feedback';

/** Says why something that the walker asked for was not done, until storage works again. */
export function StorageRefusal() {
  const isUnread = useAppState((state) => state.readProblem !== null);
  if (!useAppState(isStorageFailing)) return null;
  const text = isUnread
    ? t`That couldn’t be saved, so nothing changed. Your history couldn’t be read from storage. Home says what to do.`
    : t`That couldn’t be saved, so nothing changed. The phone’s storage may be full. Free some space and try again.`;
  return <Feedback centred text={text} testID="storage-refusal" />;
}
