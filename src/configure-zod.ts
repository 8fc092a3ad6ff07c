import * as z from 'zod';

// By default zod compiles object schemas with `new Function`, which the content security policy forbids.
z.config({ jitless: true });
