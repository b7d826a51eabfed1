import type { ReactNode } from 'react';

import { Card } from './Card';
import { SectionHeading } from './SectionHeading';

interface Props {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function InsightCard({ title, caption, children }: Props): ReactNode {
  return (
    <Card>
      <SectionHeading title={title} caption={caption} />
      {children}
    </Card>
  );
}
