import { AppText, type AppTextProps } from '@/components/common/AppText';
import { useCountUp } from '@/hooks/common/useCountUp';

interface CountingTextProps extends AppTextProps {
  value: number;
  format: (value: number) => string;
}

export function CountingText({ value, format, ...text }: CountingTextProps) {
  return <AppText {...text}>{format(useCountUp(value))}</AppText>;
}
