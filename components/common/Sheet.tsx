import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCelebrationHold } from '@/hooks/celebration/useCelebrationHold';
import { noteTap } from '@/hooks/common/useTapShield';
import { useTheme } from '@/hooks/common/useTheme';
import { GUTTER, RADIUS } from '@/styles/theme';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { PatientModal } from './PatientModal';
import { Reveal } from './Reveal';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ title, onClose, children }: SheetProps) {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  useCelebrationHold(true);

  return (
    <PatientModal transparent accessibilityLabel={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: theme.scrim }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => {
            noteTap(event);
            onClose();
          }}
          style={[styles.fill, { minHeight: insets.top + 8 }]}
        />
        <Reveal
          duration={180}
          style={[styles.sheet, { backgroundColor: theme.page, borderColor: theme.hairline }]}
        >
          <FormScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
          >
            <View style={styles.header}>
              <AppText variant="title" role="heading" style={styles.title}>
                {title}
              </AppText>
              <IconButton icon="close" label={t`Close`} onPress={onClose} />
            </View>
            {children}
          </FormScrollView>
        </Reveal>
      </KeyboardAvoidingView>
    </PatientModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  title: { flex: 1, minWidth: 0 },
  content: { gap: 14, padding: GUTTER },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
});
