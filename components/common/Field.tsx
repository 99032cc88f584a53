import { t } from '@lingui/core/macro';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useCelebrationHold } from '@/hooks/celebration/useCelebrationHold';
import { useTheme } from '@/hooks/common/useTheme';
import { RADIUS } from '@/styles/theme';
import { TYPE } from '@/styles/typography';

import { AppText } from './AppText';
import { Feedback } from './Feedback';
import { BringIntoViewContext } from './FormScrollView';

interface FieldProps extends TextInputProps {
  label: string;
  unit?: string;
  hint?: string;
  error?: string;
  /** Each new count of refusals brings the field into view. Without one, each new error does. */
  refusals?: number;
}

export function Field({ label, unit, hint, error, refusals, onBlur, style, ...input }: FieldProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useCelebrationHold(isFocused);
  const restingBorder = isFocused ? theme.ink : theme.outline;

  const field = useRef<View>(null);
  const bringIntoView = useContext(BringIntoViewContext);
  const showError = useEffectEvent(() => field.current && bringIntoView?.(field.current));
  const refusal = refusals ?? error;
  useEffect(() => {
    if (refusal) showError();
  }, [refusal]);

  return (
    <View ref={field} collapsable={false} style={styles.field}>
      <AppText variant="strong">{label}</AppText>
      <View
        style={[
          styles.box,
          { borderColor: error ? theme.danger : restingBorder },
          isFocused && { backgroundColor: theme.card },
        ]}
      >
        <TextInput
          autoCorrect={false}
          returnKeyType="done"
          {...input}
          aria-label={
            unit
              ? t({
                  message: `${label}, in ${unit}`,
                  comment:
                    'Spoken name of a field. The unit cannot be declined, so brackets may serve.',
                })
              : label
          }
          accessibilityHint={[error, hint].filter(Boolean).join(' ')}
          placeholderTextColor={theme.quiet}
          style={[styles.input, { color: theme.ink }, style]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {unit && (
          <AppText tone="quiet" style={styles.unit} aria-hidden>
            {unit}
          </AppText>
        )}
      </View>
      <Feedback text={error} testID="field-error" />
      {hint && (
        <AppText variant="label" tone="quiet">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.button,
  },
  input: {
    ...TYPE.section,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 10,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  unit: { paddingEnd: 14 },
});
