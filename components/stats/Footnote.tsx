import { AppText } from '@/components/common/AppText';

interface FootnoteProps {
  children: string;
}

/** Says what the figures beside it mean, take in or leave out. */
export function Footnote({ children }: FootnoteProps) {
  return (
    <AppText variant="caption" tone="quiet" centred>
      {children}
    </AppText>
  );
}
