import { useAppState } from '@/hooks/common/useEngine';

import { Screen, type ScreenProps } from './Screen';
import { StorageBanner } from '../counting/StorageBanner';

/** A screen of figures from the walker's history. While that is unread they would be a beginner's. */
export function HistoryScreen(props: ScreenProps) {
  const isUnread = useAppState(({ readProblem }) => readProblem !== null);
  if (!isUnread) return <Screen {...props} />;
  return (
    <Screen title={props.title}>
      <StorageBanner />
    </Screen>
  );
}
