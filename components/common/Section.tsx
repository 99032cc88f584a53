import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  note?: string;
  noteTestID?: string;
  children?: ReactNode;
}

export function Section({ title, note, noteTestID, children }: SectionProps) {
  return (
    <View>
      <View style={styles.heading}>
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
  text: { flexShrink: 1 },
});
