import { t } from '@lingui/core/macro';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Feedback } from '@/components/common/Feedback';
import { Field } from '@/components/common/Field';
import { Segments, type Option } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { useStrideEstimate, type StrideMethod } from '@/hooks/settings/useStrideEstimate';
import type { Units } from '@/types/walker';
import { showQuantity, unitSymbol } from '@/utils/typing/quantity';

const methods = (): Option<StrideMethod>[] => [
  { value: 'height', label: t`My height` },
  { value: 'course', label: t`A known distance` },
];

interface StrideHelperProps {
  units: Units;
  onEstimate: (text: string) => void;
  onClose: () => void;
}

export function StrideHelper({ units, onEstimate, onClose }: StrideHelperProps) {
  const { method, setMethod, field, strideCm, isImplausible, showErrors } =
    useStrideEstimate(units);
  const stride = strideCm === null ? null : showQuantity('strideCm', strideCm, units);
  const unit = unitSymbol('strideCm', units);
  const isImperial = units === 'imperial';

  function accept() {
    if (stride === null) return showErrors();
    onEstimate(stride);
    onClose();
  }

  return (
    <Sheet title={t`Find your stride`} onClose={onClose}>
      <Segments
        label={t({
          message: 'Work it out from',
          comment: 'Followed by the choices My height and A known distance.',
        })}
        options={methods()}
        value={method}
        onChange={setMethod}
      />
      {method === 'height' ? (
        <Field
          label={t({ message: 'Height', comment: 'Of the walker.' })}
          inputMode={isImperial ? 'text' : 'decimal'}
          hint={isImperial ? t`In inches, or like 5'9".` : undefined}
          {...field('heightCm')}
        />
      ) : (
        <>
          <AppText tone="quiet">{t`Walk it at your usual pace, and count each footfall.`}</AppText>
          <Field label={t`Distance`} inputMode="decimal" {...field('courseCm')} />
          <Field
            label={t({ message: 'Steps it took', comment: 'To walk a known distance.' })}
            inputMode="numeric"
            {...field('courseSteps')}
          />
        </>
      )}
      <Feedback
        text={isImplausible && t`Nobody has that stride. Check the distance and the steps.`}
      />
      <Button
        label={stride === null ? t`Use this stride` : t`Use ${stride} ${unit}`}
        onPress={accept}
      />
    </Sheet>
  );
}
