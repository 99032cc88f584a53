export interface Modifier {
  name: string;
  value: any;
}

export interface SwiftView {
  type: string;
  props: Record<string, any>;
  modifiers: Modifier[];
  children: (SwiftView | string)[];
}

function view(type: string, { children, modifiers = [], ...props }: SwiftView['props']): SwiftView {
  return { type, props, modifiers, children: [children].flat(Infinity).filter(Boolean) };
}

/** The extension has @expo/ui's views and modifiers as globals, and none of Babel's helpers. */
const extensionGlobals = new Proxy(
  {},
  {
    has: (_, name: string) => !['Date', 'Math', 'undefined'].includes(name),
    get(_, name) {
      if (typeof name !== 'string') return undefined;
      if (name.startsWith('_jsx')) return view;
      if (name.startsWith('_')) throw new ReferenceError(`The extension has no ${name}`);
      return /^[A-Z]/.test(name) ? name : (value: unknown) => ({ name, value });
    },
  },
);

/** Runs a layout that Babel has turned into text. */
export const runLayout = (layout: unknown, props: object, environment: object): SwiftView =>
  new Function('globals', `with (globals) return ${layout}`)(extensionGlobals)(props, environment);
