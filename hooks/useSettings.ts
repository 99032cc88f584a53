import { useAction } from './useAction';
import { useAppState, useEngine } from './useEngine';
import { useSettingsForm } from './useSettingsForm';

export function useSettings() {
  const { saveSettings } = useEngine();
  const form = useSettingsForm(useAppState(({ walker }) => walker.profile));
  const { run, outcome } = useAction(async () => {
    const settings = form.submit();
    return settings && saveSettings(settings);
  });
  return {
    form,
    save: run,
    isSaved: outcome === true && !form.isDirty,
  };
}
