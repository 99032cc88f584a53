import { t } from '@lingui/core/macro';

import { Banner } from '@/components/common/Banner';
import { useHealth } from '@/hooks/counting/useHealth';

import { HealthOffer } from './HealthOffer';

/** Says what switching Health on brought, or offers it to a walker who had allowed it before. */
export function HealthCard() {
  const { isOn, name: health, dismissOffer } = useHealth();
  return (
    <Banner
      tint="mintWash"
      icon="heart-outline"
      title={isOn ? t`${health} is on` : t`A watch’s steps can count too`}
      onClose={dismissOffer}
      testID="health-card"
    >
      <HealthOffer testID="health-fill" />
    </Banner>
  );
}
