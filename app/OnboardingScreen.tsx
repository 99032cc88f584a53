import { Restore } from '@/components/backup/Restore';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { GoalPresets } from '@/components/goal/GoalPresets';
import { MotionReason } from '@/components/onboarding/MotionReason';
import { Welcome } from '@/components/onboarding/Welcome';
import { SettingsFields } from '@/components/settings/SettingsFields';
import { useLanguage } from '@/hooks/common/useLanguage';
import { useOnboarding } from '@/hooks/onboarding/useOnboarding';

const STEPS = {
  welcome: { title: undefined, action: 'Get started' },
  settings: { title: 'Make it yours', action: 'Continue' },
  motion: { title: 'Ready to walk', action: 'Start counting' },
};

export function OnboardingScreen() {
  const { step, form, next, back } = useOnboarding();
  // The step and what was typed outlive a change of language.
  const language = useLanguage();
  const footer = (
    <>
      <Button label={STEPS[step].action} onPress={next} testID="onboarding-next" />
      {step === 'welcome' && (
        <Restore>
          {(pick) => <Button label="Restore a backup" kind="plain" compact onPress={pick} />}
        </Restore>
      )}
    </>
  );
  return (
    <Screen key={step + language.key} title={STEPS[step].title} onBack={back} footer={footer}>
      {step === 'welcome' && <Welcome />}
      {step === 'settings' && (
        <SettingsFields form={form} underGoal={<GoalPresets {...form.field('dailyGoal')} />} />
      )}
      {step === 'motion' && <MotionReason />}
    </Screen>
  );
}
