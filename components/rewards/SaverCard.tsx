import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { CloseButton } from '@/components/common/CloseButton';
import { useEngine } from '@/hooks/common/useEngine';
import { describeNextSaver } from '@/hooks/rewards/saverWords';
import { useAdsOnline, useSaver } from '@/hooks/rewards/useRewards';

import { OfflineAdButton } from './OfflineAdButton';
import { SaverOffer } from './SaverOffer';

export function SaverCard() {
  const { rewards } = useEngine();
  const { streak, wasUsedToday, isDismissed } = useSaver();
  const isOnline = useAdsOnline();
  if (isDismissed || (streak === 0 && !wasUsedToday)) return null;

  const closing = { onClose: rewards.dismissSaver, closeLabel: t`Dismiss Streak Saver` };
  if (wasUsedToday)
    return (
      <Banner
        tint="mintWash"
        icon="flame"
        title={t`Yesterday is saved`}
        text={describeNextSaver()}
        {...closing}
      />
    );
  if (isOnline) return <SaverOffer {...closing} testID="saver-card" />;

  return (
    <Card style={styles.line} testID="saver-card">
      <View style={styles.button}>
        <OfflineAdButton
          label={t`Streak Saver`}
          icon="flame"
          onPress={rewards.saveStreak}
          testID="saver-button"
        />
      </View>
      <CloseButton label={closing.closeLabel} onPress={closing.onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', paddingVertical: 0, paddingEnd: 11 },
  button: { flex: 1 },
});
