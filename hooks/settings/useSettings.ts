import { useSettingsForm } from './useSettingsForm';
import { useAction } from '../common/useAction';
import { useAppState, useEngine } from '../common/useEngine';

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
    isUnread: useAppState((state) => state.readProblem !== null),
    isRefused: outcome === false,
    isSaved: outcome === true && !form.isDirty,
  };
}
