import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';
import { useIsResultDue } from '@/hooks/duels/useIsResultDue';

import { RoundButton } from './RoundButton';

export function HomeActions() {
  const { navigate } = useNavigation();
  const fit = useSizeForHeight();
  return (
    <View
      style={[styles.actions, { paddingTop: fit(3, 10), paddingBottom: fit(6, 14) }]}
      testID="home-actions"
    >
      <RoundButton
        label={t`Circuit`}
        icon="flag"
        fill="lemon"
        size={fit(56, 78)}
        onPress={() => navigate('Circuit')}
      />
      <RoundButton
        label={t`Levels`}
        icon="diamond"
        fill="mint"
        size={fit(66, 100)}
        onPress={() => navigate('Levels')}
      />
      <RoundButton
        label={t`Duels`}
        icon="people"
        fill="pink"
        news={useIsResultDue() ? { words: t`A result is due`, testID: 'duels-dot' } : undefined}
        size={fit(56, 78)}
        onPress={() => navigate('Duels')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: '4.5%',
  },
});
