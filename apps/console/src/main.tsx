import './core/configure-zod';
import '@fontsource-variable/inter/index.css';
import 'maplibre-gl/dist/maplibre-gl.css';
import './core/theme/base.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';

import { AppRoot } from './app-root';
import { CoreContext } from './core/core-context';
import { createCore } from './core/create-core';
import { createGroupServiceCache } from './create-group-services';

const container = document.getElementById('root');
if (container === null) throw new Error('index.html must contain #root');

const core = createCore();

createRoot(container).render(
  <StrictMode>
    <CoreContext value={core}>
      <QueryClientProvider client={core.queryClient}>
        <BrowserRouter>
          <AppRoot getGroupServices={createGroupServiceCache(core)} />
        </BrowserRouter>
      </QueryClientProvider>
    </CoreContext>
  </StrictMode>
);
