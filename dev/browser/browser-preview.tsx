import './preview.css';

import { type ReactNode, useEffect, useState } from 'react';
import { TextInput } from 'react-native';

import { AppRoot } from '@/app-root';
import type { Services } from '@/create-services';

import { consoleCrashReporter } from '../fakes/console-crash-reporter';
import { ComposerDialog } from './composer-dialog';
import { ControlPanel } from './control-panel';
import { installDemoMap } from './demo-actions';
import { loadServices } from './preview-services';
import { simulatorStore } from './simulator-store';

// A sheet's text input calls this on blur, and react-native-web lacks it.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

export default function BrowserPreview(): ReactNode {
  const [services, setServices] = useState<Services | null>(null);

  useEffect(() => {
    void loadServices().then(async (loadedServices) => {
      await installDemoMap();
      setServices(loadedServices);
      // For the browser's console.
      Object.assign(window, {
        northing: { ...loadedServices, simulatorStore },
      });
    });
  }, []);

  return (
    <div className="preview">
      <main className="preview-phone">
        <AppRoot
          crashReporter={consoleCrashReporter}
          loadServices={loadServices}
        />
      </main>
      <ComposerDialog />
      {services && <ControlPanel services={services} />}
    </div>
  );
}
