import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { SheetHeading, type SheetHeadingProps } from '../../../ui/sheets/SheetHeading';

/** A prompt that replaces content that cannot be shown yet. `children` are its buttons. */
export function NoticeCard({ children, ...heading }: SheetHeadingProps & { children?: ReactNode }): ReactNode {
  return (
    <Card variant="padded">
      <SheetHeading {...heading} />
      {children}
    </Card>
  );
}
