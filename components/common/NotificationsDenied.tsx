import { t } from '@lingui/core/macro';

import { useEngine } from '@/hooks/common/useEngine';

import { Banner } from './Banner';
import { Button } from './Button';

interface NotificationsDeniedProps {
  onClose?: () => void;
  testID?: string;
}

export function NotificationsDenied(props: NotificationsDeniedProps) {
  const { openSettings } = useEngine();
  return (
    <Banner
      {...props}
      icon="notifications-off"
      title={t`Notifications are denied`}
      text={t`No reminder can be sent until you allow them for Cairnstep.`}
    >
      <Button label={t`Open settings`} compact onPress={openSettings} />
    </Banner>
  );
}
