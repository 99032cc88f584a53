import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';

import { RoundButton } from './RoundButton';

export function HomeActions() {
  const { navigate } = useNavigation();
  const fit = useSizeForHeight();
  return (
    <View style={[styles.actions, { paddingBottom: fit(8, 18) }]}>
      <RoundButton
        label="Circuit"
        icon="flag"
        fill="lemon"
        size={fit(68, 90)}
        onPress={() => navigate('Circuit')}
      />
      <RoundButton
        label="Levels"
        icon="diamond"
        fill="mint"
        size={fit(84, 120)}
        onPress={() => navigate('Levels')}
      />
      <RoundButton
        label="Duels"
        icon="people"
        fill="pink"
        size={fit(68, 90)}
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
    paddingTop: 4,
  },
});
