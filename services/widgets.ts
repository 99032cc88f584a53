import type { LocalTime } from '@/types/time';
import type { WidgetContent } from '@/types/widget';

/** The widgets on the home and lock screens. Their adapters draw, so they live in widgets/. */
export interface Widgets {
  show(content: WidgetContent, time: LocalTime): Promise<void>;
  /** Has the launcher offer one, and resolves to whether it can. iOS has no such call. */
  offer?(): Promise<boolean>;
}
