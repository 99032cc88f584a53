import type { Widgets } from '@/services/widgets';

// This serves the web, and a build without widgets. Each phone has a deviceWidgets of its own.

/** Undefined wherever the native side is not built in, as in Expo Go. */
export const loadWidgets = (): Widgets | undefined => undefined;

/** Call this at the top level of the entry file, as an update mounts no component. */
export function defineWidgetUpdate(_wake: () => Promise<unknown>) {}
