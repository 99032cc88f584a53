import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Field } from '@/components/common/Field';
import { Segments } from '@/components/common/Segments';
import type { SettingsForm } from '@/hooks/settings/useSettingsForm';

import { StrideHelper } from './StrideHelper';

const UNITS = [
  { value: 'metric', label: 'Metric', testID: 'units-metric' },
  { value: 'imperial', label: 'Imperial', testID: 'units-imperial' },
] as const;

interface SettingsFieldsProps {
  form: SettingsForm;
  underGoal?: ReactNode;
}

export function SettingsFields({
  form: { units, setUnits, field },
  underGoal,
}: SettingsFieldsProps) {
  const [isHelping, setIsHelping] = useState(false);
  return (
    <>
      <Field label="Daily goal" inputMode="numeric" testID="goal-input" {...field('dailyGoal')} />
      {underGoal}
      <Segments label="Units" options={UNITS} value={units} onChange={setUnits} />
      <Field
        label="Stride"
        hint="The length of one step, from heel to heel."
        inputMode="decimal"
        testID="stride-input"
        {...field('strideCm')}
      />
      <ButtonRow>
        <Button
          label="Help me find it"
          icon="footsteps"
          kind="second"
          compact
          onPress={() => setIsHelping(true)}
        />
      </ButtonRow>
      <Field
        label="Weight"
        hint="Used only to estimate calories."
        inputMode="decimal"
        testID="weight-input"
        {...field('weightKg')}
      />
      {isHelping && (
        <StrideHelper
          units={units}
          onEstimate={field('strideCm').onChangeText}
          onClose={() => setIsHelping(false)}
        />
      )}
    </>
  );
}
