import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';

import { StreakPill } from './StreakPill';

const LINKS = [
  { screen: 'Stats', icon: 'stats-chart' },
  { screen: 'Badges', icon: 'ribbon' },
  { screen: 'Settings', icon: 'settings' },
] as const;

export function HomeHeader() {
  const navigation = useNavigation();
  const fit = useSizeForHeight();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: fit(4, 12), paddingBottom: fit(8, 12), paddingHorizontal: fit(10, 16) },
      ]}
    >
      <StreakPill />
      <View style={styles.links}>
        {LINKS.map(({ screen, icon }) => (
          <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.link}>
            <Icon name={icon} size={24} />
            <AppText variant="caption">{screen}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  links: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 9,
    maxWidth: '100%',
  },
  link: { alignItems: 'center', justifyContent: 'center', gap: 2 },
});
