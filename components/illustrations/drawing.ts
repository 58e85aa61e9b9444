/** How a shape is painted. `line` and `chalk` are strokes alone, on light and on solid shapes. */
export type Paint = 'paper' | 'tint' | 'solid' | 'accent' | 'line' | 'chalk';

/** SVG paths on a sheet of 160 by 120, from back to front. */
export type Drawing = readonly (readonly [Paint, string])[];

export function box(x: number, y: number, width: number, height: number, corner = 4): string {
  const [across, down] = [width - 2 * corner, height - 2 * corner];
  const turn = (dx: number, dy: number): string => `a${corner} ${corner} 0 0 1 ${dx * corner} ${dy * corner}`;
  return `M${x + corner} ${y}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

export function disc(x: number, y: number, radius: number): string {
  return box(x - radius, y - radius, 2 * radius, 2 * radius, radius);
}

export function sparkle(x: number, y: number, reach: number): string {
  const to = (dx: number, dy: number): string => `Q${x} ${y} ${x + dx * reach} ${y + dy * reach}`;
  return `M${x} ${y - reach}${to(1, 0)}${to(0, 1)}${to(-1, 0)}${to(0, -1)}z`;
}
