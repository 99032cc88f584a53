import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { StreakPill } from '@/components/streak/StreakPill';
import { useSizeForHeight } from '@/hooks/common/useSizeForHeight';

interface HeaderLinkProps {
  label: string;
  icon: IconName;
  onPress: () => void;
}

function HeaderLink({ label, icon, onPress }: HeaderLinkProps) {
  return (
    <Touchable onPress={onPress} style={styles.link}>
      <Icon name={icon} size={24} />
      <AppText variant="caption">{label}</AppText>
    </Touchable>
  );
}

export function HomeHeader() {
  const { navigate } = useNavigation();
  const { fontScale } = useWindowDimensions();
  const fit = useSizeForHeight();
  return (
    <View
      style={[
        styles.header,
        { paddingTop: fit(4, 12), paddingBottom: fit(8, 12), paddingHorizontal: fit(10, 16) },
      ]}
    >
      <View style={[styles.streak, { flexBasis: 105 * fontScale }]}>
        <StreakPill />
      </View>
      <View style={styles.links}>
        <HeaderLink label={t`Stats`} icon="stats-chart" onPress={() => navigate('Stats')} />
        <HeaderLink label={t`Badges`} icon="ribbon" onPress={() => navigate('Badges')} />
        <HeaderLink label={t`Settings`} icon="settings" onPress={() => navigate('Settings')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // The pill has the width that the links leave, so that new words in it never wrap the row.
  streak: { flexGrow: 1, alignItems: 'flex-start' },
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
