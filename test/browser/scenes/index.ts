import { CELEBRATION_SCENES } from './celebrations';
import { DAYS_SCENES } from './days';
import { HOME_SCENES } from './home';
import { LEVELS_SCENES } from './levels';
import { PHONE_SCENES } from './phone';
import { PLAIN_SCENES } from './plain';

/** Every screen and sheet, and the way to it. The accessibility tests and the screenshots share it. */
export const SCENES = {
  ...CELEBRATION_SCENES,
  ...DAYS_SCENES,
  ...HOME_SCENES,
  ...LEVELS_SCENES,
  ...PHONE_SCENES,
  ...PLAIN_SCENES,
};
