import { msg, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { StreakPill } from '@/components/streak/StreakPill';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';

const LINKS = [
  { screen: 'Stats', icon: 'stats-chart', label: msg`Stats` },
  { screen: 'Badges', icon: 'ribbon', label: msg`Badges` },
  { screen: 'Settings', icon: 'settings', label: msg`Settings` },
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
      <View style={styles.streak}>
        <StreakPill />
      </View>
      <View style={styles.links}>
        {LINKS.map(({ screen, icon, label }) => (
          <Touchable key={screen} onPress={() => navigation.navigate(screen)} style={styles.link}>
            <Icon name={icon} size={24} />
            <AppText variant="caption">{t(label)}</AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The pill has the width that the links leave, so that new words in it never wrap the row.
  streak: { flexGrow: 1, flexBasis: 105, alignItems: 'flex-start' },
  links: {
    marginStart: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 9,
    maxWidth: '100%',
  },
  link: { alignItems: 'center', justifyContent: 'center', gap: 2 },
});
