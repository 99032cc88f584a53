import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useAction } from '../common/useAction';
import { useAppState, useEngine } from '../common/useEngine';
import { useSettingsForm } from '../settings/useSettingsForm';

type Step = 'welcome' | 'settings' | 'motion';
const stepBefore = (step: Step): Step => (step === 'motion' ? 'settings' : 'welcome');

export function useOnboarding() {
  const finish = useAction(useEngine().finishOnboarding);
  const form = useSettingsForm(useAppState(({ walker }) => walker.profile));
  const [step, setStep] = useState<Step>('welcome');

  useEffect(() => {
    if (step === 'welcome' || Platform.OS !== 'android') return;
    const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(stepBefore);
      return true;
    });
    return () => backButton.remove();
  }, [step]);

  function next() {
    if (step === 'welcome') return setStep('settings');
    const settings = form.submit();
    if (!settings) return;
    return step === 'settings' ? setStep('motion') : finish.run(settings);
  }

  return { step, form, next, back: () => setStep(stepBefore) };
}
