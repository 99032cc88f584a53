import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { AppText } from './AppText';

interface FeedbackProps {
  /** Nothing shows without one. */
  text: string | false | null | undefined;
  tone?: 'danger' | 'success';
  centred?: boolean;
  testID?: string;
}

/** The result of something the walker just did, shown and also spoken. */
export function Feedback({ text, tone = 'danger', ...rest }: FeedbackProps) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  if (!text) return null;
  return (
    <AppText {...rest} variant="label" tone={tone} role="alert">
      {text}
    </AppText>
  );
}
