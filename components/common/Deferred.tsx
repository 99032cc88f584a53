import { createContext, useContext, useDeferredValue, type ReactNode } from 'react';

/** True inside a picture that is captured on its first frame, where nothing may come late. */
export const DrawAtOnce = createContext(false);

interface DeferredProps {
  /** A function also puts off loading the modules that it names. */
  children: ReactNode | (() => ReactNode);
}

/** Draws its content just after what is around it, in slices that never hold up a frame. */
export function Deferred({ children }: DeferredProps) {
  const isDue = useDeferredValue(true, useContext(DrawAtOnce));
  return isDue && (typeof children === 'function' ? children() : children);
}
