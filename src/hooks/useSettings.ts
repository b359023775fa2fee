import { SettingsContext, type SettingsState } from '@/settings/SettingsProvider';
import { useRequiredContext } from '@/utils/useRequiredContext';

export function useSettings(): SettingsState {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
