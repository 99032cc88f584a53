import { t } from '@lingui/core/macro';

import { Restore } from '@/components/backup/Restore';
import { Button } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { GoalPresets } from '@/components/goal/GoalPresets';
import { MotionReason } from '@/components/onboarding/MotionReason';
import { Welcome } from '@/components/onboarding/Welcome';
import { SettingsFields } from '@/components/settings/SettingsFields';
import { useLanguage } from '@/hooks/common/useLanguage';
import { useOnboarding } from '@/hooks/onboarding/useOnboarding';

export function OnboardingScreen() {
  const { step, form, next, back } = useOnboarding();
  // The step and what was typed outlive a change of language.
  const language = useLanguage();
  const { title, action } = {
    welcome: { title: undefined, action: t`Get started` },
    settings: {
      title: t({ message: 'Make it yours', comment: 'Title of the first settings. Short.' }),
      action: t`Continue`,
    },
    motion: { title: t`Ready to walk`, action: t`Start counting` },
  }[step];
  const footer = (
    <>
      <Button label={action} onPress={next} testID="onboarding-next" />
      {step === 'welcome' && (
        <Restore>
          {(pick) => <Button label={t`Restore a backup`} kind="plain" compact onPress={pick} />}
        </Restore>
      )}
    </>
  );
  return (
    <Screen key={step + language.key} title={title} onBack={back} footer={footer}>
      {step === 'welcome' && <Welcome />}
      {step === 'settings' && (
        <SettingsFields form={form} underGoal={<GoalPresets {...form.field('dailyGoal')} />} />
      )}
      {step === 'motion' && <MotionReason />}
    </Screen>
  );
}
