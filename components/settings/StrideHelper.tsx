import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Feedback } from '@/components/common/Feedback';
import { Field } from '@/components/common/Field';
import { Segments } from '@/components/common/Segments';
import { Sheet } from '@/components/common/Sheet';
import { useStrideEstimate } from '@/hooks/settings/useStrideEstimate';
import type { Units } from '@/types/walker';
import { showQuantity, unitSymbol } from '@/utils/typing/quantity';

const METHODS = [
  { value: 'height', label: 'My height' },
  { value: 'course', label: 'A known distance' },
] as const;

interface StrideHelperProps {
  units: Units;
  onEstimate: (text: string) => void;
  onClose: () => void;
}

export function StrideHelper({ units, onEstimate, onClose }: StrideHelperProps) {
  const { method, setMethod, field, strideCm, isImplausible, showErrors } =
    useStrideEstimate(units);
  const stride = strideCm === null ? null : showQuantity('strideCm', strideCm, units);
  const isImperial = units === 'imperial';

  function accept() {
    if (stride === null) return showErrors();
    onEstimate(stride);
    onClose();
  }

  return (
    <Sheet title="Find your stride" onClose={onClose}>
      <Segments label="Work it out from" options={METHODS} value={method} onChange={setMethod} />
      {method === 'height' ? (
        <Field
          label="Height"
          inputMode={isImperial ? 'text' : 'decimal'}
          hint={isImperial ? 'In inches, or like 5\'9".' : undefined}
          {...field('heightCm')}
        />
      ) : (
        <>
          <AppText tone="quiet">Walk it at your usual pace, and count each footfall.</AppText>
          <Field label="Distance" inputMode="decimal" {...field('courseCm')} />
          <Field label="Steps it took" inputMode="numeric" {...field('courseSteps')} />
        </>
      )}
      <Feedback
        text={isImplausible && 'Nobody has that stride. Check the distance and the steps.'}
      />
      <Button
        label={
          stride === null ? 'Use this stride' : `Use ${stride} ${unitSymbol('strideCm', units)}`
        }
        onPress={accept}
      />
    </Sheet>
  );
}
