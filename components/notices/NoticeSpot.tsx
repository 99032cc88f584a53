import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useNotice } from '@/hooks/notices/useNotice';

import { NoticePill } from './NoticePill';

interface NoticeSpotProps {
  style?: StyleProp<ViewStyle>;
  /** Text that can be spared for a moment, and nothing that can be tapped. */
  children: ReactNode;
}

/** Where a screen shows notices. One lies in place of the content, so that nothing moves. */
export function NoticeSpot({ style, children }: NoticeSpotProps) {
  const notice = useNotice();
  const shown = useIsFocused() && notice;
  return (
    <View style={[styles.spot, style]}>
      <View style={shown && styles.covered}>{children}</View>
      {shown && (
        <View style={styles.over}>
          <NoticePill key={shown.kind} {...shown} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spot: { justifyContent: 'center', zIndex: 1 },
  covered: { opacity: 0 },
  over: { position: 'absolute', left: 0, right: 0 },
});
