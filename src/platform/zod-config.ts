import * as z from 'zod';

// zod would try `eval` as the first schema is built, which the web app's security policy forbids.
z.config({ jitless: true });
