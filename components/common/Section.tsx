import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps {
  leading?: ReactNode;
  title: string;
  note?: string;
  noteTestID?: string;
  children?: ReactNode;
}

export function Section({ leading, title, note, noteTestID, children }: SectionProps) {
  return (
    <View>
      <View style={[styles.heading, leading !== undefined && styles.centred]}>
        {leading}
        <AppText variant="section" role="heading" aria-level={2} style={styles.text}>
          {title}
        </AppText>
        {note && (
          <AppText variant="label" tone="quiet" testID={noteTestID} style={styles.text}>
            {note}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    paddingTop: 10,
    paddingBottom: 4,
  },
  centred: { alignItems: 'center' },
  text: { flexShrink: 1, maxWidth: '100%' },
});
