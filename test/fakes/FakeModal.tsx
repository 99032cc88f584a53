import { useEffect, useState } from 'react';
import { View } from 'react-native';

/** Such as the share sheet, or Health's request. */
export const systemSheet = { isOpen: false };

/** As on iOS, it tries to present itself once, on mounting. Under a system sheet that fails silently. */
export function FakeModal({ children, onShow, ...props }) {
  const [{ isPresented, tell }] = useState({ isPresented: !systemSheet.isOpen, tell: onShow });
  useEffect(() => void (isPresented && tell?.()), [isPresented, tell]);
  return isPresented ? <View {...props}>{children}</View> : <View testID="modal-never-presented" />;
}
