import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactAvatar } from '../../../../components/ContactAvatar';
import type { Contact } from '../../../../domain/contact';
import { summarizeContact } from '../../../../domain/names';
import { joinNonEmpty } from '../../../../domain/text';
import { formatDisplayName, formatPhone } from '../../../../i18n/formatValues';
import { Card } from '../../../../ui/Card';
import { ChoiceRow } from '../../../../ui/ChoiceRow';
import type { RowContentProps } from '../../../../ui/RowContent';
import { Section } from '../../../../ui/Section';

/** Shows more than a list row does, so that namesakes can be told apart. */
function describeMember(member: Contact): RowContentProps {
  const summary = summarizeContact(member);
  const title = formatDisplayName(summary.displayName);
  const details = [member.company, formatPhone(member.phones[0]?.value ?? '') || member.emails[0]?.value];
  const otherDetails = details.filter((detail) => detail !== title);
  return { leading: <ContactAvatar contact={summary} />, title, subtitle: joinNonEmpty(otherDetails, '\n') };
}

interface MemberSectionProps {
  members: readonly Contact[];
  includedIds: ReadonlySet<string>;
  onToggle: (contactId: string) => void;
}

export function MemberSection({ members, includedIds, onToggle }: MemberSectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('duplicates.merge.members')}>
      <Card>
        {members.map((member) => (
          <ChoiceRow
            key={member.id}
            role="checkbox"
            isChecked={includedIds.has(member.id)}
            onPress={() => onToggle(member.id)}
            {...describeMember(member)}
          />
        ))}
      </Card>
    </Section>
  );
}
