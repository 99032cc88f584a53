import { t } from '@lingui/core/macro';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';

import { InView } from './InView';

interface ImportProgressProps {
  fraction: number;
}

export function ImportProgress({ fraction }: ImportProgressProps) {
  const label = t`Reading the file…`;
  return (
    <InView style={styles.progress} testID="import-progress">
      <AppText variant="label" tone="quiet">
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </InView>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
});
