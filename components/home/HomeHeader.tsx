import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';

import { SunOrMoon } from './SunOrMoon';

const LINKS = [
  { screen: 'Stats', icon: 'stats-chart' },
  { screen: 'Badges', icon: 'ribbon' },
  { screen: 'Settings', icon: 'settings' },
] as const;

export function HomeHeader() {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <SunOrMoon />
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
  header: { flexDirection: 'row', alignItems: 'center' },
  links: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  link: { minWidth: 50, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
