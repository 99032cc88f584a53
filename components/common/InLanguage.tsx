import { Fragment, type ReactNode } from 'react';

import { useLanguage } from '@/hooks/common/useLanguage';

interface InLanguageProps {
  children: ReactNode;
}

/** Mounts its children afresh when the language changes, so that none keeps its old words. */
export function InLanguage({ children }: InLanguageProps) {
  return <Fragment key={useLanguage().key}>{children}</Fragment>;
}
