import type { ContactData } from '../src/domain/contact';

/** Returns a normalized contact that has a value in every field except the photo. */
export function buildCompleteContact(): ContactData {
  return {
    namePrefix: 'Dr.',
    firstName: 'Émile',
    middleName: 'Jean',
    lastName: "O'Moreau",
    nameSuffix: 'Jr.',
    nickname: 'Milo 🎻',
    phoneticFirstName: 'Ay-meel',
    phoneticMiddleName: 'Zhon',
    phoneticLastName: 'Mo-ro',
    company: '远山设计',
    department: 'Design',
    jobTitle: 'Art director',
    notes: 'First line\n"Second" \\ line',
    birthday: '--02-29',
    phones: [
      { label: 'work', value: '+12025550100,204' },
      { label: 'mobile', value: '+12025550143' },
    ],
    emails: [{ label: 'home', value: 'emile@example.com' }],
    urls: [{ label: 'homepage', value: 'https://example.com/?a=1&b=2' }],
    dates: [{ label: 'anniversary', value: '1996-06-15' }],
    relations: [{ label: 'spouse', value: 'Inès' }],
    messengers: [{ label: 'wechat', value: 'emile_m' }],
    customFields: [{ label: 'Member no.', value: '007' }],
    addresses: [
      {
        label: 'home',
        street: '12 rue des Lilas',
        city: 'Lyon',
        region: 'Rhône',
        postalCode: '69003',
        country: 'France',
      },
    ],
    groups: ['Choir', 'Team'],
    isFavorite: true,
    photoHash: null,
  };
}
