import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useServices } from '@/context/services/ServicesContext';
import { useRequiredContext } from '@/context/useRequiredContext';
import { loadSettings, saveSettings, type Settings } from '@/utils/settings/settings';

interface SettingsContextValue {
  settings: Settings;
  /** Applies the change at once. Rejects when it could not be stored for the next launch. */
  updateSettings(change: Partial<Settings>): Promise<void>;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

/** Renders nothing until the settings are loaded, so that the first frame has the right theme. */
export function SettingsProvider({ children }: PropsWithChildren): ReactNode {
  const { keyValueStore } = useServices();
  const [settings, setSettings] = useState<Settings | null>(null);

  useEffect(() => {
    void loadSettings(keyValueStore).then(setSettings);
  }, [keyValueStore]);

  if (!settings) return null;

  const updateSettings = (change: Partial<Settings>): Promise<void> => {
    const nextSettings = { ...settings, ...change };
    setSettings(nextSettings);
    return saveSettings(keyValueStore, nextSettings);
  };

  return <SettingsContext value={{ settings, updateSettings }}>{children}</SettingsContext>;
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsProvider').settings;
}

export function useUpdateSettings(): SettingsContextValue['updateSettings'] {
  return useRequiredContext(SettingsContext, 'SettingsProvider').updateSettings;
}
