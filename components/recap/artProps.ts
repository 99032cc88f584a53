import type { RecapShow } from '@/hooks/recap/useRecap';
import type { Size } from '@/types/size';

/** What a month's trail and a year's wheel are drawn from. */
export interface ArtProps extends RecapShow, Size {
  /** The `testID` of the steps in all, where the art shows them. */
  totalId?: string;
}
