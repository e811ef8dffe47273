import { z } from 'zod';

// Zod's compiler needs `eval`, which the Content-Security-Policy forbids. This
// must run before any module creates a schema.
z.config({ jitless: true });
