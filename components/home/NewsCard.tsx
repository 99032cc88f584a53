import { BackupCard } from '@/components/backup/BackupCard';
import { CountingNews } from '@/components/counting/CountingCards';
import { GoalSuggestionCard } from '@/components/goal/GoalSuggestionCard';
import { HonourCard } from '@/components/streak/HonourCard';
import { useHasCountingNews } from '@/hooks/counting/useHasCountingNews';
import { useHasGoalSuggestion } from '@/hooks/goal/useGoalSuggestion';
import { useBackupMention } from '@/hooks/home/useBackupMention';
import { useMayNewsFollow } from '@/hooks/home/useHome';
import { useReminderOffer } from '@/hooks/home/useReminderOffer';
import { useRunToHonour } from '@/hooks/streak/useRunToHonour';

import { ReminderCard } from './ReminderCard';

/** Of the cards that can wait, the first that is due. */
export function NewsCard() {
  const hasCountingNews = useHasCountingNews();
  const mayNewsFollow = useMayNewsFollow();
  const run = useRunToHonour();
  const hasSuggestion = useHasGoalSuggestion();
  const backup = useBackupMention(!hasCountingNews && !mayNewsFollow && !run && !hasSuggestion);
  const offer = useReminderOffer();

  if (hasCountingNews) return <CountingNews />;
  if (mayNewsFollow) return null;
  if (run) return <HonourCard run={run} />;
  if (hasSuggestion) return <GoalSuggestionCard />;
  if (backup) return <BackupCard onClose={backup.close} />;
  return offer && <ReminderCard offer={offer} />;
}
