import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { BackupSettings } from '@/components/backup/BackupSettings';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Feedback } from '@/components/common/Feedback';
import { LeaveGuard } from '@/components/common/LeaveGuard';
import { ListRow } from '@/components/common/ListRow';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { StorageRefusal } from '@/components/common/StorageRefusal';
import { HealthSwitch } from '@/components/counting/HealthSwitch';
import { StorageBanner } from '@/components/counting/StorageBanner';
import { DeleteData } from '@/components/settings/DeleteData';
import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { SettingsFields } from '@/components/settings/SettingsFields';
import { WidgetRow } from '@/components/settings/WidgetRow';
import { useSettings } from '@/hooks/settings/useSettings';

export function SettingsScreen() {
  const { navigate } = useNavigation();
  const { form, save, isSaved, isRefused, isUnread } = useSettings();
  return (
    <Screen title={t`Settings`}>
      {isUnread && <StorageBanner />}
      <SettingsFields form={form} />
      <Button label={t`Save`} onPress={save} testID="settings-save" />
      <Feedback centred tone="success" text={isSaved && t`Saved.`} />
      {isRefused && <StorageRefusal />}
      <AppText variant="label" tone="quiet" centred>
        {t`Changes apply from today. Earlier days keep theirs.`}
      </AppText>
      <ReminderSettings />
      <BackupSettings />
      <Section title={t`This phone`}>
        <HealthSwitch />
        <WidgetRow />
        <ListRow
          title={t`Counting status`}
          icon="pulse"
          onPress={() => navigate('CountingStatus')}
        />
        <ListRow
          title={t`About`}
          icon="information-circle-outline"
          onPress={() => navigate('About')}
        />
        <DeleteData />
      </Section>
      <LeaveGuard hasChanges={form.isDirty} />
    </Screen>
  );
}
