import type { Directions } from '@/contract/job-runs/shapes';

/** A phone's browser hands over to its map app too. Only a computer gets a web page. */
export function mapLink({ ios, android, web }: Directions): string {
  if (/Android/.test(navigator.userAgent)) return android;
  return /iPhone|iPad/.test(navigator.userAgent) ? ios : web;
}
