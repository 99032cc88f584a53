import { I18nManager } from 'react-native';

/** Whether rows run from right to left. */
export const isMirrored = () => I18nManager.isRTL;
