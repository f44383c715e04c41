import { z } from 'zod';

// Zod otherwise compiles schemas with `new Function`, which the content security policy reports.
z.config({ jitless: true });
