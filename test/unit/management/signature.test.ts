import { expect, test } from 'vitest';

import { signedHeaders } from '@/backend/src/management/vendors/smoobu';

test('a request to Smoobu has the signature that its rule gives', () => {
  const request = {
    path: '/api/apartments',
    query: '',
    at: new Date('2027-03-01T08:00:00.250Z'),
    nonce: 'n',
  };
  expect(signedHeaders({ key: 'k', secret: 's' }, request)).toEqual({
    'X-API-Key': 'k',
    'X-Timestamp': '2027-03-01T08:00:00Z',
    'X-Nonce': 'n',
    'X-Signature': 'JIwx9hNKxhKoq0NzQVDMhGDF3W4AeZMeU/vssUaZeLo=',
  });
});
