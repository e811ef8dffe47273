import './preview.css';

import { type ReactNode, useEffect, useState } from 'react';

import { AppRoot } from '@/app-root';
import type { Services } from '@/create-services';

import { ComposerDialog } from './composer-dialog';
import { ControlPanel } from './control-panel';
import { installDemoMap } from './demo-actions';
import { loadServices } from './preview-services';
import { simulatorStore } from './simulator-store';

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
        <AppRoot loadServices={loadServices} />
      </main>
      <ComposerDialog />
      {services && <ControlPanel services={services} />}
    </div>
  );
}
