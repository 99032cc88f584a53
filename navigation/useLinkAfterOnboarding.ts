import { useNavigationContainerRef } from '@react-navigation/native';
import { useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Routes } from './routes';

/** A duel's link can arrive before there is an Enter code to open. It opens once there is. */
export function useLinkAfterOnboarding(isOnboarding: boolean) {
  const navigation = useNavigationContainerRef<Routes>();
  const url = useLinkingURL();
  const waitingCode = useRef<string>(null);

  const onLink = useEffectEvent((link: string) => {
    const code = isOnboarding && new URLSearchParams(link.split('?')[1]).get('code');
    if (code) waitingCode.current = code;
  });
  useEffect(() => {
    if (url) onLink(url);
  }, [url]);

  useEffect(() => {
    if (isOnboarding || waitingCode.current === null) return;
    navigation.navigate('EnterCode', { code: waitingCode.current });
    waitingCode.current = null;
  }, [isOnboarding, navigation]);

  return navigation;
}
