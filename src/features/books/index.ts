import type { Feature } from '../../navigation/feature';
import { BooksScreen } from './screens/BooksScreen';

export const booksFeature: Feature = { tabScreens: { Books: BooksScreen } };
