import type { ReactNode } from 'react';
import type { ImportWarning } from '../../../formats/importResult';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Row';
import { describeWarning, describeWarningPosition } from '../services/describeWarning';

export function WarningRow({ warning }: { warning: ImportWarning }): ReactNode {
  return (
    <Row
      leading={<Icon name="warning-amber" color="warning" />}
      title={describeWarningPosition(warning)}
      subtitle={describeWarning(warning)}
    />
  );
}
