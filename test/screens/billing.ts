import type { Shot } from './support/shot';

export const shots: Shot[] = [{ name: 'plan', who: 'owner', path: '/settings/billing' }];
