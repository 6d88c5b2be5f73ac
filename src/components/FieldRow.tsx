import type { ReactNode } from 'react';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import type { DisplayedField } from './contactFields';

/** A read-only value of a contact. */
export function FieldRow({ icon, label, text }: DisplayedField): ReactNode {
  return <Row leading={<Icon name={icon} size={20} />} overline={label} title={text} isTitleSelectable />;
}
