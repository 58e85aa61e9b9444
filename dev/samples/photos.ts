import sharp from 'sharp';

const box = (x: number, y: number, width: number, height: number, fill: string, radius = 2): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const disc = (x: number, y: number, radius: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

const line = (path: string, colour: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const room = (wall: string, floor: string): string =>
  box(0, 0, 160, 92, wall, 0) + box(0, 92, 160, 28, floor, 0);

const windowAt = (x: number): string =>
  box(x, 14, 36, 34, '#fff') +
  box(x + 2, 16, 32, 30, '#bfe3f7') +
  line(`M${x + 18} 16v30M${x + 2} 31h32`, '#fff', 1.5);

const tiles = line('M0 23h160M0 46h160M0 69h160M32 0v92M64 0v92M96 0v92M128 0v92', '#fff', 0.6);

const sofa = box(26, 56, 88, 26, '#5b8a9a', 6) + box(20, 72, 100, 24, '#4a7686', 6);

const SCENES = {
  kitchen: [
    room('#f3ede2', '#c9a77c'),
    windowAt(18),
    box(76, 10, 70, 26, '#8fae9b'),
    box(8, 66, 144, 34, '#8fae9b'),
    line('M44 68v30M80 68v30M116 68v30M111 11v24', '#6f8f7c', 0.8),
    box(6, 62, 148, 5, '#fafafa'),
    line('M36 62v-9q0-4 6-3', '#8b95a1', 1.8),
    box(96, 51, 14, 11, '#d9534f', 4),
    box(124, 54, 7, 8, '#f0c987'),
  ],
  bathroom: [
    room('#d9ecef', '#9fb4bb'),
    tiles,
    line('M26 64V18q0-5 12-4v5', '#8b95a1', 2),
    box(32, 19, 12, 3, '#8b95a1'),
    box(12, 68, 78, 30, '#fff', 10),
    disc(124, 32, 15, '#f8fdff'),
    box(106, 60, 36, 9, '#fff', 4),
    box(110, 69, 28, 29, '#c9a77c'),
    box(62, 66, 16, 20, '#f2b8a2'),
  ],
  bedroom: [
    room('#e8e4f0', '#c9a77c'),
    box(64, 12, 32, 20, '#f0c987'),
    box(38, 42, 84, 30, '#8a6f56', 5),
    box(34, 66, 92, 38, '#fff', 5),
    box(44, 56, 33, 14, '#f7f7fb', 6),
    box(83, 56, 33, 14, '#f7f7fb', 6),
    box(34, 84, 92, 20, '#5b7fb5', 4),
    box(132, 74, 20, 22, '#8a6f56'),
    disc(142, 66, 7, '#ffe9a8'),
  ],
  living: [
    room('#f1ebe3', '#c9a77c'),
    windowAt(112),
    sofa,
    box(32, 60, 18, 15, '#f0c987', 4),
    box(90, 60, 18, 15, '#f2b8a2', 4),
    box(30, 102, 84, 12, '#e6dccb', 6),
  ],
  untidy: [
    room('#e6ded2', '#b8976c'),
    windowAt(112),
    sofa,
    box(44, 60, 26, 34, '#f4f1ea', 3),
    box(84, 66, 18, 12, '#f0c987', 4),
    box(14, 102, 20, 12, '#f0c987', 4),
    box(70, 104, 28, 7, '#e6dccb'),
    line('M112 110l12-4M132 98v12', '#4f8a5b', 4),
  ],
  crackedMirror: [
    room('#d9ecef', '#d9ecef'),
    tiles,
    disc(80, 54, 40, '#8b95a1'),
    disc(80, 54, 38, '#f8fdff'),
    line('M92 44L70 20M92 44l22-6M92 44l8 40M92 44L74 58l-24 8M74 58l2 26', '#6b7280', 0.8),
  ],
};

export type Scene = keyof typeof SCENES;

/** A drawing of a room, as the JPEG that a camera would deliver. */
export function drawPhoto(scene: Scene): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="960" viewBox="0 0 160 120">${SCENES[scene].join('')}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
