import { config } from 'zod';

// zod would compile its checks from text, which the web page's security policy forbids.
config({ jitless: true });
