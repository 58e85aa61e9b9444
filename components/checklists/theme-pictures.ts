import type { LibraryTheme } from '@/contract/checklists/library';

import { box, disc, type Drawing, sparkle } from '../illustrations/drawing';
import type { Tone } from '../theme';

export const THEME_PICTURES: Record<LibraryTheme, { tone: Tone; drawing: Drawing }> = {
  kitchen: {
    tone: 'amber',
    drawing: [
      ['paper', box(36, 64, 88, 9)],
      ['solid', 'M48 58h64v26a12 12 0 0 1-12 12H60a12 12 0 0 1-12-12z'],
      ['paper', box(73, 38, 14, 9) + 'M45 58c6-18 64-18 70 0z'],
      ['chalk', 'M57 68v12q0 7 7 7'],
      ['line', 'M58 36c-6-7 6-9 0-16M102 36c-6-7 6-9 0-16M80 30c-6-6 6-8 0-14'],
    ],
  },
  bathroom: {
    tone: 'cyan',
    drawing: [
      ['line', 'M44 62V32a10 10 0 0 1 20-2M54 92l-3 8M106 92l3 8M58 45l-1 4M65 45v5M72 45l1 4'],
      ['solid', 'M55 39a10 10 0 0 1 20 0z'],
      ['paper', disc(90, 59, 9) + disc(106, 58, 11) + disc(99, 36, 4) + disc(114, 39, 2)],
      ['solid', 'M39 68h82v4a20 20 0 0 1-20 20H59a20 20 0 0 1-20-20z'],
      ['paper', box(33, 61, 94, 8)],
    ],
  },
  bedroom: {
    tone: 'violet',
    drawing: [
      ['tint', box(42, 32, 76, 44, 9)],
      ['paper', box(50, 47, 27, 18, 6) + box(83, 47, 27, 18, 6)],
      ['solid', 'M35 90V72a10 10 0 0 1 10-10h70a10 10 0 0 1 10 10v18z'],
      ['chalk', 'M42 73h76'],
      ['line', 'M41 90v8M119 90v8'],
    ],
  },
  living: {
    tone: 'primary',
    drawing: [
      ['accent', box(68, 19, 24, 17, 2)],
      ['paper', box(43, 44, 74, 36, 9)],
      ['line', 'M80 45v28M44 92v7M116 92v7'],
      ['solid', 'M32 68a8 8 0 0 1 16 0v6h64v-6a8 8 0 0 1 16 0v18a6 6 0 0 1-6 6H38a6 6 0 0 1-6-6z'],
    ],
  },
  floors: {
    tone: 'amber',
    drawing: [
      ['line', 'M88 76C70 74 88 26 66 24c-8 0-10 6-11 14l-7 52M28 99h104'],
      ['paper', box(32, 89, 32, 10)],
      ['solid', 'M82 92v-8c0-16 12-26 28-26 10 0 16 6 16 16v18z'],
      ['chalk', 'M92 78q3-10 13-12'],
      ['paper', disc(112, 88, 11) + disc(112, 88, 3)],
    ],
  },
  laundry: {
    tone: 'cyan',
    drawing: [
      ['paper', box(47, 21, 66, 78, 8)],
      ['line', 'M47 39h66M56 30h14M94 30h1M103 30h1'],
      ['tint', disc(80, 68, 21)],
      ['solid', 'M66 68c9-8 19 8 28 0a14 14 0 0 1-28 0z'],
    ],
  },
  finishing: {
    tone: 'green',
    drawing: [
      ['paper', box(52, 40, 12, 12, 2)],
      ['line', 'M58 40V29h-14v4M58 29h6'],
      ['solid', box(41, 50, 34, 46, 9)],
      ['chalk', 'M51 73l5 5 10-11'],
      ['paper', 'M84 58v32c0 8 38 8 38 0V58z'],
      ['paper', 'M84 58a19 7 0 0 1 38 0 19 7 0 0 1-38 0zM98 58h10'],
    ],
  },
  deep: {
    tone: 'primary',
    drawing: [
      ['line', 'M117 20l-7 58'],
      ['accent', 'M99 77l22 2 4 19H92z'],
      ['paper', disc(51, 52, 9) + disc(79, 52, 8) + disc(65, 47, 11) + disc(84, 32, 4) + disc(52, 29, 3)],
      ['solid', 'M40 60h50l-6 38H46z'],
      ['paper', box(36, 54, 58, 8)],
      ['chalk', 'M50 69c4 18 26 18 30 0'],
    ],
  },
  outdoors: {
    tone: 'green',
    drawing: [
      ['line', 'M72 52v46M30 98h100M58 98l4-20M86 98l-4-20'],
      ['solid', 'M32 52c6-40 74-40 80 0z'],
      ['paper', 'M58 52q2-24 14-30 12 6 14 30z' + box(51, 73, 42, 6, 3)],
      ['solid', 'M116 82c-12-4-12-14-11-18 7 1 11 7 11 18 0-12 4-18 11-20 2 8-1 17-11 20z'],
      ['accent', 'M106 82h20l-3 16h-14z'],
    ],
  },
  pets: {
    tone: 'amber',
    drawing: [
      ['paper', disc(47, 59, 10) + disc(67, 36, 11) + disc(94, 36, 11) + disc(113, 59, 10)],
      ['solid', 'M80 57c12 0 15 11 22 18 9 10 2 23-10 21q-12-3-24 0c-12 2-19-11-10-21 7-7 10-18 22-18z'],
      ['chalk', 'M70 73q4-8 10-8'],
    ],
  },
  babies: {
    tone: 'violet',
    drawing: [
      ['line', 'M110 58l5-18h11M68 80l-6 13M88 80l6 13'],
      ['paper', 'M44 56a34 34 0 0 1 34-34v34zM78 56L54 32'],
      ['solid', 'M44 56h67a26 26 0 0 1-26 26H70a26 26 0 0 1-26-26z'],
      ['accent', disc(60, 94, 8) + disc(96, 94, 8) + sparkle(94, 38, 7)],
    ],
  },
  office: {
    tone: 'primary',
    drawing: [
      ['line', 'M70 62v10M42 78v21M118 78v21M108 52c-4-4 4-6 0-10'],
      ['solid', box(44, 26, 52, 36, 5)],
      ['chalk', 'M53 38h24M53 48h14'],
      ['accent', box(102, 58, 13, 14, 3)],
      ['paper', box(90, 76, 28, 15, 2) + 'M101 85h6'],
      ['paper', box(34, 71, 92, 7, 3)],
    ],
  },
};
