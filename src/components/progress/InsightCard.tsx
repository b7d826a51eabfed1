import type { ReactNode } from 'react';

import { Card } from '../common/Card';
import { SectionHeading } from '../common/SectionHeading';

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
