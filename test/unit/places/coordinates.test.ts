import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { pastedPosition } from '@/contract/places/coordinates';
import { metresBetween } from '@/contract/places/distance';

const LOFT = { lat: 38.7077, lng: -9.1435 };
const read = (pasted: string) => pastedPosition('en').safeParse(pasted);

describe('pasted coordinates', () => {
  it.each([
    '38.7077, -9.1435',
    '38.7077,-9.1435',
    ' (38.7077 −9.1435)\n',
    '\u200E38.7077°,\u00A0-9.1435°',
    '38,7077, -9,1435',
    '38,7077,-9,1435',
    '38,7077; -9,1435',
    '38,70770° N, 9,14350° O',
    '38.7077N 9.1435W',
    '9.1435 W, 38.7077 N',
    'N 38.7077 W 9.1435',
    'Latitude: 38.7077 Longitude: -9.1435',
    `38°42'27.7"N 9°08'36.6"W`,
    '38º 42′ 27,7″ N, 9º 8′ 36,6″ W',
    'N 38° 42.462 W 009° 08.610',
    'https://www.google.com/maps/@38.7077,-9.1435,17z',
    'https://www.google.com/maps/place/Rua+do+Alecrim/@38.71,-9.15,15z/data=!4m6!3m5!8m2!3d38.7077!4d-9.1435!16s',
    'https://www.google.com/maps/search/?api=1&query=38.7077%2C-9.1435',
    'Dropped pin https://maps.google.com/?q=38.7077,+-9.1435',
    'https://maps.apple.com/?address=Rua%20do%20Alecrim&ll=38.7077,-9.1435&q=Loft',
    'https://maps.apple.com/place?coordinate=38.7077,-9.1435&name=Loft',
    'https://www.openstreetmap.org/?mlat=38.7077&mlon=-9.1435#map=12/38.72/-9.16',
    'https://www.openstreetmap.org/#map=19/38.7077/-9.1435',
    'geo:38.7077,-9.1435?z=17',
  ])('reads %s', (pasted) => {
    expect(metresBetween(pastedPosition('en').parse(pasted), LOFT)).toBeLessThan(3);
  });

  it('reads O as east for a German', () => {
    expect(pastedPosition('de').parse('48,1374° N, 11,5755° O')).toEqual({ lat: 48.1374, lng: 11.5755 });
  });

  it.each(['', '38.7077', '38,7077', '38, 9', '138.7077, -9.1435', `38°72'N 9°08'W`, 'Rua do Alecrim 12'])(
    'says how to write it for "%s"',
    (pasted) => {
      expect(read(pasted).error?.issues[0].message).toBe('properties.badCoordinates');
    },
  );

  it('says that a shortened link holds no position', () => {
    expect(read('https://maps.app.goo.gl/Xb3kQ9').error?.issues[0].message).toBe(
      'properties.linkWithoutPosition',
    );
  });

  it('gives the same place with decimal points and decimal commas', () => {
    const degrees = (limit: number) =>
      fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((steps) => steps / 1e5);
    fc.assert(
      fc.property(
        degrees(90),
        degrees(180),
        fc.constantFrom('.', ','),
        fc.constantFrom(',', ', ', ' ', ';'),
        (lat, lng, mark, between) => {
          const pasted = [lat, lng].map((angle) => angle.toFixed(5).replace('.', mark)).join(between);
          expect(read(pasted).data).toEqual({ lat, lng });
        },
      ),
      { seed: 1 },
    );
  });
});

describe('distance', () => {
  it('is 274 km from Lisbon to Porto, and short across the date line', () => {
    expect(metresBetween({ lat: 38.7223, lng: -9.1393 }, { lat: 41.1579, lng: -8.6291 }) / 1000).toBeCloseTo(
      274,
      0,
    );
    expect(metresBetween({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222, 0);
  });
});
