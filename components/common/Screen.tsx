import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode, RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/common/useTheme';
import { GUTTER } from '@/styles/theme';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { NoticeSpot } from '../notices/NoticeSpot';

export interface ScreenProps {
  /** A screen with a title also has a back button. */
  title?: string;
  onBack?: () => void;
  /** Stays in place above the scrolling content. */
  top?: ReactNode;
  /** Stays in place below it, and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function Screen({ title, onBack, top, footer, scrollRef, children }: ScreenProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const frame = { backgroundColor: useTheme().page, paddingBottom: insets.bottom };

  return (
    <View role="main" style={[styles.fill, frame]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        {title && (
          <View style={styles.header}>
            <IconButton icon="arrow-back" label={t`Back`} onPress={onBack ?? navigation.goBack} />
            <NoticeSpot style={styles.fill}>
              <AppText variant="title" role="heading">
                {title}
              </AppText>
            </NoticeSpot>
          </View>
        )}
        {top}
        <FormScrollView ref={scrollRef} tabIndex={0} contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
        {footer && (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.foot}
            contentContainerStyle={styles.footer}
          >
            {footer}
          </ScrollView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  content: {
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: GUTTER,
    paddingTop: 6,
    paddingBottom: GUTTER,
  },
  // A long refusal in large text would otherwise leave the content no room.
  foot: { flexGrow: 0, flexShrink: 0, maxHeight: '50%' },
  footer: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 },
});
