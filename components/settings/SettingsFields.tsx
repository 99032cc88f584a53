import { t } from '@lingui/core/macro';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Field } from '@/components/common/Field';
import { Segments, type Option } from '@/components/common/Segments';
import { useAppState } from '@/hooks/common/useEngine';
import type { SettingsForm } from '@/hooks/settings/useSettingsForm';
import type { Units } from '@/types/walker';

import { StrideHelper } from './StrideHelper';

const unitOptions = (): Option<Units>[] => [
  { value: 'metric', label: t`Metric`, testID: 'units-metric' },
  { value: 'imperial', label: t`Imperial`, testID: 'units-imperial' },
];

interface SettingsFieldsProps {
  form: SettingsForm;
  underGoal?: ReactNode;
}

export function SettingsFields({
  form: { units, setUnits, field },
  underGoal,
}: SettingsFieldsProps) {
  const [isHelping, setIsHelping] = useState(false);
  const isStrideLonger = useAppState(
    ({ walker: { today } }) => today.strideCm > today.startingStrideCm,
  );
  return (
    <>
      <Field
        label={t`Daily goal`}
        inputMode="numeric"
        testID="goal-input"
        {...field('dailyGoal')}
      />
      {underGoal}
      <Segments label={t`Units`} options={unitOptions()} value={units} onChange={setUnits} />
      <Field
        label={t({ message: 'Stride', comment: 'The length of one step.' })}
        hint={
          isStrideLonger
            ? t`A longer stride counts for badges and challenges from midnight.`
            : t`The length of one step, from heel to heel.`
        }
        inputMode="decimal"
        testID="stride-input"
        {...field('strideCm')}
      />
      <ButtonRow>
        <Button
          label={t`Help me find it`}
          icon="footsteps"
          kind="second"
          compact
          onPress={() => setIsHelping(true)}
        />
      </ButtonRow>
      <Field
        label={t`Weight`}
        hint={t`Used only to estimate calories.`}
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
