import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { UpcomingBirthday } from '../../domain/reminders/birthdayPeople';
import { formatDisplayName } from '../../i18n/formatValues';
import { useAppNavigation } from '../../navigation/navigation';
import { useUpcomingBirthdays } from '../../store/birthdays';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { COMPACT_MAX_FONT_SCALE } from '../../ui/theme/metrics';
import { ContactAvatar } from '../ContactAvatar';
import { formatDateAndAge, formatRemainingDays } from './formatBirthdays';

const PREVIEW_ROW_COUNT = 3;

function PreviewRow({ birthday }: { birthday: UpcomingBirthday }): ReactNode {
  const navigation = useAppNavigation();
  const title = formatDisplayName(birthday.displayName);
  const subtitle = formatDateAndAge(birthday);
  const remainingDaysText = formatRemainingDays(birthday.remainingDayCount);
  const trailing =
    birthday.remainingDayCount <= 1 ? (
      <Badge tone={birthday.remainingDayCount === 0 ? 'success' : 'warning'} label={remainingDaysText} />
    ) : (
      <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {remainingDaysText}
      </Text>
    );
  return (
    <Row
      leading={<ContactAvatar contact={birthday} />}
      title={title}
      subtitle={subtitle}
      maxLineCount={2}
      trailing={trailing}
      accessibilityLabel={`${remainingDaysText}, ${title}, ${subtitle}`}
      onPress={() => navigation.navigate('ContactDetail', { contactId: birthday.id })}
    />
  );
}

/** The nearest birthdays. It renders nothing when the next 30 days have none. */
export function UpcomingBirthdays(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: birthdays = [] } = useUpcomingBirthdays();
  if (birthdays.length === 0) return null;
  return (
    <Section
      variant="heading"
      title={t('birthdays.upcoming')}
      trailing={<TextButton label={t('common.viewAll')} onPress={() => navigation.navigate('Birthdays')} />}
    >
      <Card>
        {birthdays.slice(0, PREVIEW_ROW_COUNT).map((birthday) => (
          <PreviewRow key={birthday.id} birthday={birthday} />
        ))}
      </Card>
    </Section>
  );
}
