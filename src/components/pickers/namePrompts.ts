import type { AddressBook } from '../../domain/book';
import { getGroupNameKey } from '../../domain/group';
import { MAX_BOOK_NAME_LENGTH, MAX_DEVICE_NAME_LENGTH, MAX_GROUP_NAME_LENGTH } from '../../domain/limits';
import { countCharacters, truncateText } from '../../domain/text';
import { i18n } from '../../i18n';
import { createBook } from '../../services/createBook';
import { updateSettings } from '../../services/settings';
import { useServices } from '../../store/services';
import { useSettings } from '../../store/settings';
import { useSheets } from '../../ui/sheets/useSheets';
import { useAction } from '../../ui/useAction';

function validateName(name: string, maxLength: number): string | undefined {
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

/** Returns a function that asks for a name and resolves with the new, empty book, or undefined on cancel. */
export function useNewBookPrompt(): () => Promise<AddressBook | undefined> {
  const services = useServices();
  const { promptText } = useSheets();
  return async function promptNewBook() {
    let book: AddressBook | undefined;
    await promptText({
      title: i18n.t('books.newBook'),
      label: i18n.t('books.bookName'),
      confirmLabel: i18n.t('common.create'),
      validate: validateBookName,
      async onSubmit(name) {
        book = await createBook(services, { name, contacts: [], groups: [] }, 'created');
      },
    });
    return book;
  };
}

/** Returns the name that a transfer peer sees, and a function that lets the user change it. */
export function useDeviceName(): { deviceName: string; editDeviceName: () => void } {
  const services = useServices();
  const { promptText } = useSheets();
  const deviceName = useSettings().deviceName || truncateText(services.system.deviceName, MAX_DEVICE_NAME_LENGTH);
  const editName = useAction(() =>
    promptText({
      title: i18n.t('common.deviceName.title'),
      message: i18n.t('common.deviceName.message'),
      label: i18n.t('common.deviceName.title'),
      confirmLabel: i18n.t('common.save'),
      initialText: deviceName,
      validate: (name) => validateName(name, MAX_DEVICE_NAME_LENGTH),
      onSubmit: (name) => updateSettings(services, { deviceName: name }),
    }),
  );
  return { deviceName, editDeviceName: editName.run };
}
