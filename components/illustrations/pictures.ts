import { box, disc, type Drawing, sparkle } from './drawing';

const CALENDAR: Drawing = [
  ['paper', box(44, 28, 72, 66, 8)],
  ['solid', 'M44 46V36a8 8 0 0 1 8-8h56a8 8 0 0 1 8 8v10z'],
  ['paper', box(59, 21, 6, 14, 3) + box(95, 21, 6, 14, 3)],
];

/** The pictures of empty, failed and finished states. */
export const PICTURES = {
  schedule: [
    ...CALENDAR,
    ['line', 'M56 58h6m12 0h6m12 0h6M56 70h6m12 0h6M56 82h6m12 0h6'],
    ['accent', disc(112, 86, 16) + 'M112 77v9h7-7z'],
  ],
  calendar: [
    ...CALENDAR,
    ['solid', box(54, 56, 34, 8)],
    ['tint', box(70, 74, 36, 8)],
    ['accent', sparkle(100, 60, 7) + sparkle(58, 78, 7)],
  ],
  properties: [
    ['tint', box(92, 38, 32, 58)],
    ['line', 'M110 50h5m-5 12h5m-5 12h5'],
    ['paper', 'M42 56l30-26 30 26v40H42z'],
    ['line', 'M35 62l37-32 37 32M30 96h102'],
    ['solid', 'M63 96V77a9 9 0 0 1 18 0v19z'],
    ['accent', disc(72, 53, 6)],
  ],
  team: [
    ['paper', disc(49, 52, 10) + 'M30 90v-4a19 19 0 0 1 38 0v4z'],
    ['accent', disc(111, 52, 10) + 'M92 90v-4a19 19 0 0 1 38 0v4z'],
    ['paper', disc(80, 44, 14)],
    ['solid', 'M54 96v-6a26 26 0 0 1 52 0v6z'],
  ],
  chat: [
    [
      'paper',
      'M44 26h46a10 10 0 0 1 10 10v20a10 10 0 0 1-10 10H58L45 77V66a10 10 0 0 1-11-10V36a10 10 0 0 1 10-10z',
    ],
    ['line', 'M48 40h38M48 51h22'],
    ['solid', 'M84 56h34a9 9 0 0 1 9 9v16a9 9 0 0 1-9 9v10l-12-10H84a9 9 0 0 1-9-9V65a9 9 0 0 1 9-9z'],
    ['chalk', disc(90, 73, 1) + disc(101, 73, 1) + disc(112, 73, 1)],
  ],
  inbox: [
    ['solid', disc(80, 89, 9) + disc(80, 25, 4)],
    ['paper', 'M48 86c7-8 9-16 9-32a23 26 0 0 1 46 0c0 16 2 24 9 32z'],
    ['line', 'M67 54q0-11 8-15M42 52q0-12 7-20M118 52q0-12-7-20'],
  ],
  search: [
    ['solid', 'M93 78l7-7 22 21a5 5 0 0 1-7 7z'],
    ['paper', disc(74, 54, 30)],
    ['tint', disc(74, 54, 21)],
    ['line', 'M61 54a13 13 0 0 1 13-13'],
  ],
  map: [
    ['paper', 'M36 50l29-8 30 8 29-8v48l-29 8-30-8-29 8z'],
    ['tint', 'M65 42l30 8v48l-30-8z'],
    ['solid', 'M80 72C68 58 62 49 62 39a18 18 0 0 1 36 0c0 10-6 19-18 33z'],
    ['paper', disc(80, 39, 7)],
    ['line', 'M44 82l5-4m5-3l4-1M103 80l4-3m5-4l4-5'],
  ],
  supplies: [
    ['solid', 'M54 66V48l6-8h9l6 8v18z'],
    ['paper', 'M59 40v-7h-8v-8h19l4 8-4 7z'],
    ['accent', box(84, 38, 22, 32) + box(90, 30, 10, 8, 2)],
    ['paper', box(42, 62, 76, 36, 5)],
    ['tint', box(68, 72, 24, 8)],
  ],
  reports: [
    ['paper', box(50, 20, 60, 80, 7)],
    ['tint', box(59, 30, 42, 30)],
    ['solid', 'M62 60l12-16 9 10 6-5 9 11z'],
    ['line', 'M60 72h30M60 83h20'],
    ['accent', disc(110, 86, 15) + 'M103 86l5 5 9-10-9 10z'],
  ],
  billing: [
    ['paper', 'M48 22h56v76l-9-6-10 6-9-6-9 6-10-6-9 6z'],
    ['line', 'M59 38h34M59 50h34M59 62h16'],
    ['solid', box(84, 62, 44, 30, 5)],
    ['chalk', 'M90 72h32M91 83h9'],
  ],
  checklist: [
    ['paper', box(49, 24, 62, 76, 7)],
    ['solid', box(67, 18, 26, 12)],
    ['line', 'M59 46l4 4 7-8M78 46h22M59 64l4 4 7-8M78 64h22M78 82h14'],
    ['accent', disc(64, 82, 5)],
  ],
  key: [
    ['paper', 'M52 54V42a20 20 0 0 1 40 0v12h-8V42a12 12 0 0 0-24 0v12z'],
    ['solid', box(43, 52, 58, 44, 8)],
    ['chalk', disc(72, 70, 4) + 'M72 75v8'],
    ['accent', 'M113 68a12 12 0 1 1 8 0v10h6v6h-6v5h6v7h-14z' + disc(117, 56, 3)],
  ],
  offline: [
    ['paper', 'M54 86a19 19 0 0 1-2-38 27 27 0 0 1 52-3 21 21 0 0 1 3 41z'],
    ['solid', disc(104, 84, 16)],
    ['chalk', 'M98 78l12 12m0-12L98 90'],
  ],
  error: [
    ['paper', 'M74 26a7 7 0 0 1 12 0l34 58a7 7 0 0 1-6 11H46a7 7 0 0 1-6-11z'],
    ['accent', box(76, 46, 8, 25) + disc(80, 82, 4)],
  ],
  done: [
    ['paper', disc(80, 60, 38)],
    ['solid', disc(80, 60, 28)],
    ['paper', 'M63 61l6-6 7 7 15-16 6 6-21 22z'],
  ],
} satisfies Record<string, Drawing>;
