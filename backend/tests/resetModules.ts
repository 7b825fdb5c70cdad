import { vi } from 'vitest';

// Test files share a process, so that dependencies load once. Our own modules start afresh in each.
vi.resetModules();
