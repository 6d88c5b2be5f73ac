import { getGroupNameKey } from '../../domain/group';
import { MAX_BOOK_NAME_LENGTH, MAX_GROUP_NAME_LENGTH } from '../../domain/limits';
import { countCharacters } from '../../domain/text';
import { i18n } from '../../i18n';

export function validateName(name: string, maxLength: number): string | undefined {
  if (name === '') return i18n.t('common.nameRequired');
  return countCharacters(name) > maxLength ? i18n.t('common.nameTooLong', { limit: maxLength }) : undefined;
}

export function validateBookName(name: string): string | undefined {
  return validateName(name, MAX_BOOK_NAME_LENGTH);
}

export function validateGroupName(name: string, otherNames: readonly string[]): string | undefined {
  const isTaken = otherNames.map(getGroupNameKey).includes(getGroupNameKey(name));
  return validateName(name, MAX_GROUP_NAME_LENGTH) ?? (isTaken ? i18n.t('common.groupNameTaken') : undefined);
}
