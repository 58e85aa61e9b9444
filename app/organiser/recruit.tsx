import type { ReactNode } from 'react';

export function RecruitScreen(): ReactNode {
  return null;
}
